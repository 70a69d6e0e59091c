import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Separator } from './Separator';

interface ReceiptCardProps {
  title?: string;
  children: ReactNode;
}

/** The cream card that marks paperwork. */
export function ReceiptCard({ title, children }: ReceiptCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.receipt, borderColor: colors.receiptBorder }]}
    >
      {title ? (
        <>
          <AppText role="heading" variant="secondaryStrong" align="center" style={styles.title}>
            {title}
          </AppText>
          <Separator isDashed />
        </>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  title: { textTransform: 'uppercase', letterSpacing: 1.5 },
});
