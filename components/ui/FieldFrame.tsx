import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface LabeledFieldProps extends FieldMessageProps {
  label: string;
}

/** The outline and floating label of `TextField`, for fields that take no typing. */
export function FieldFrame({
  label,
  children,
  ...messages
}: LabeledFieldProps & { children: ReactNode }): ReactElement {
  const { colors, tones } = useAppTheme();
  const hasError = Boolean(messages.error);
  return (
    <View>
      <View
        style={[
          styles.outline,
          {
            backgroundColor: colors.card,
            borderColor: hasError ? tones.danger.text : colors.outline,
          },
          hasError && styles.errorOutline,
        ]}
      >
        {children}
      </View>
      <AppText
        aria-hidden
        variant="caption"
        color="muted"
        tone={hasError ? 'danger' : undefined}
        numberOfLines={1}
        style={[styles.label, { backgroundColor: colors.card }]}
      >
        {label}
      </AppText>
      <FieldMessage {...messages} />
    </View>
  );
}

// The offsets match those of Paper's outlined input, so both kinds of field align in a row.
const styles = StyleSheet.create({
  outline: { marginTop: 6, minHeight: sizes.input, borderWidth: 1, borderRadius: radii.input },
  errorOutline: { borderWidth: 2 },
  label: {
    position: 'absolute',
    top: -2,
    left: 10,
    maxWidth: '90%',
    paddingHorizontal: 6,
    borderRadius: spacing.xs,
    fontFamily: fontFamilies.medium,
    pointerEvents: 'none',
  },
});
