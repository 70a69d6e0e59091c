import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type StatusAppearance, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FlagStrip } from './FlagStrip';
import { PressableArea } from './PressableArea';
import { Separator } from './Separator';

interface PanelProps {
  /** `brand` is navy. `list` has no padding and separates its children, for `ListRow`s. */
  variant?: 'default' | 'brand' | 'list';
  borderTone?: Tone;
  flags?: StatusAppearance[];
  /** Rendered edge to edge, outside the pressable area, so it may hold buttons of its own. */
  footer?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function separateRows(rows: ReactNode): ReactNode {
  return Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Separator />}
      {row}
    </Fragment>
  ));
}

/** The flat, bordered card. */
export function Panel({
  variant = 'default',
  borderTone,
  flags = [],
  footer,
  onPress,
  accessibilityLabel,
  contentStyle,
  children,
}: PanelProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const surface =
    variant === 'brand'
      ? { backgroundColor: colors.brand, borderColor: colors.brand }
      : { backgroundColor: colors.card, borderColor: colors.border };
  const content = (
    <>
      <View style={[variant !== 'list' && styles.padded, contentStyle]}>
        {variant === 'list' ? separateRows(children) : children}
      </View>
      {flags.map((flag) => (
        <FlagStrip key={flag.label} {...flag} />
      ))}
    </>
  );

  return (
    <View style={[styles.panel, surface, borderTone && { borderColor: tones[borderTone].border }]}>
      {onPress ? (
        <PressableArea aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </PressableArea>
      ) : (
        content
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
