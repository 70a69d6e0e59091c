import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  warning?: string;
  hint?: string;
}

/** Shows the most severe of a field's messages under it. */
export function FieldMessage({ error, warning, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText role="alert" variant="secondary" tone="danger" style={styles.message}>
        {error}
      </AppText>
    );
  }
  if (!warning && !hint) {
    return null;
  }
  return (
    <AppText
      variant="secondary"
      color="muted"
      tone={warning ? 'warning' : undefined}
      style={styles.message}
    >
      {warning || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
