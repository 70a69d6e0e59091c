import { usePathname, useRouter } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, type ColorName, type IconName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsentItems } from '../../hooks/useQueue';
import { useAccessLevel } from '../../hooks/useSession';
import { needsAttention, type QueueItem } from '../../services/queue/queueItem';
import { isRole } from '../../utils/access';
import { formatCount, joinDetails } from '../../utils/text';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { PressableArea } from '../ui/PressableArea';

interface BannerContent {
  label: string;
  icon: IconName;
  fill: ColorName;
}

function getBannerContent(isOnline: boolean, items: readonly QueueItem[]): BannerContent | null {
  const queuedLabel = items.length > 0 && formatCount(items.length, 'queued item');
  if (!isOnline) {
    return {
      label: joinDetails('Offline', queuedLabel),
      icon: 'cloud-offline-outline',
      fill: 'banner',
    };
  }
  const stoppedCount = items.filter(needsAttention).length;
  if (stoppedCount > 0) {
    const label = `${formatCount(stoppedCount, 'item')} couldn’t be sent`;
    return { label, icon: 'alert-circle-outline', fill: 'destructive' };
  }
  // A first attempt shows nothing: a banner that came and went would move the signature pad.
  if (items.some((item) => item.lastError !== null)) {
    return {
      label: joinDetails('Still sending', queuedLabel),
      icon: 'cloud-upload-outline',
      fill: 'banner',
    };
  }
  return null;
}

function BannerRow({
  label,
  icon,
  fill,
  onPress,
}: BannerContent & { onPress?: () => void }): ReactElement {
  const { colors } = useAppTheme();
  const row = (
    <View aria-live="polite" style={[styles.row, { backgroundColor: colors[fill] }]}>
      <AppIcon name={icon} color="onBrand" />
      <AppText variant="secondaryStrong" color="onBrand" style={styles.fill}>
        {label}
      </AppText>
      {onPress && <AppIcon name="chevron-forward" size={18} color="onBrand" />}
    </View>
  );
  return onPress ? (
    <PressableArea accessibilityHint="Opens the upload queue" onPress={onPress}>
      {row}
    </PressableArea>
  ) : (
    row
  );
}

/** Shows the banner above `children`. While it is visible, it takes over their top safe area inset. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const router = useRouter();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const items = useUnsentItems();
  const isOnline = useIsOnline();
  const accessLevel = useAccessLevel();
  // The queue of a user who is no longer an active driver is paused, not sending.
  const content = getBannerContent(isOnline, isOnline && accessLevel !== 'driver' ? [] : items);
  const canOpenQueue = isRole(accessLevel) && items.length > 0 && pathname !== '/queue';
  const openQueue = canOpenQueue ? () => router.navigate('/queue') : undefined;

  return (
    <View style={styles.fill}>
      {content && (
        <View style={{ paddingTop: insets.top, backgroundColor: colors.card }}>
          <BannerRow {...content} onPress={openQueue} />
        </View>
      )}
      <SafeAreaInsetsContext value={content ? insetsBelowBanner : insets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
  },
});
