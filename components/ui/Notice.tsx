import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type IconName, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  review: 'receipt',
  neutral: 'information-circle',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { fill, border } = useAppTheme().tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <View
        accessible
        role={isAlert ? 'alert' : 'status'}
        aria-live={isAlert ? 'off' : 'polite'}
        style={styles.row}
      >
        <AppIcon name={icon} tone={tone} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="bodyStrong" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" tone={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
