import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { MAX_FONT_SCALE, radii, sizes, type IconName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

/** Paper draws the outline this much taller than the `height` style. */
const PAPER_OUTLINE_OVERHANG = 2;

export interface TextFieldProps
  extends
    FieldMessageProps,
    Omit<TextInputProps, 'label' | 'error' | 'mode' | 'left' | 'right' | 'theme' | 'ref'> {
  label: string;
  icon?: IconName;
  /** A unit, such as "lb". */
  suffix?: string;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  icon,
  suffix,
  isPassword = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark, tones } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);

  const revealButton = (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      size={22}
      accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
      forceTextInputFocus={false}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  const suffixText = suffix ? <TextInput.Affix text={suffix} /> : undefined;

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...(warning && {
          outlineColor: tones.warning.border,
          activeOutlineColor: tones.warning.text,
        })}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        left={icon && <TextInput.Icon icon={icon} size={20} aria-hidden tabIndex={-1} />}
        right={isPassword ? revealButton : suffixText}
        outlineStyle={[styles.outline, Boolean(warning) && styles.warningOutline]}
        style={[!inputProps.multiline && styles.singleLine, style]}
        contentStyle={inputProps.multiline ? styles.multiline : styles.singleLineContent}
        {...inputProps}
      />
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.input },
  warningOutline: { borderWidth: 2 },
  singleLine: { height: sizes.input - PAPER_OUTLINE_OVERHANG },
  singleLineContent: { minWidth: 0 },
  multiline: { minHeight: 96, maxHeight: 200 },
});
