import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type IconName, type Tone } from '../../constants/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';

export interface EmptyViewProps {
  drawing?: ReactNode;
  /** Shown in a tinted square when there is no `drawing`. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ActionButtonProps;
}

export function EmptyView({
  drawing,
  icon,
  tone,
  title,
  message,
  action,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      {drawing ?? (icon && <IconSquare icon={icon} tone={tone} size={80} />)}
      <View style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.xs },
});
