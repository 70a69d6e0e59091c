import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabDefinition } from '../../constants/tabs';
import { radii, sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { PressableArea } from '../ui/PressableArea';
import { TruckIcon } from './TruckIcon';

const ICON_SIZE = 22;

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  /** Sizes the tab by its label, so that seven fit a screen 360 points wide. */
  isCompact: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({
  tab,
  isSelected,
  isCompact,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isSelected ? 'primaryText' : 'muted';

  return (
    <PressableArea
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={onPress}
      style={[styles.tab, !isCompact && styles.equalWidthTab]}
    >
      <View
        style={[
          styles.highlight,
          isCompact && styles.compactHighlight,
          isSelected && { backgroundColor: colors.primaryTint },
        ]}
      >
        {tab.icon === 'truck' ? (
          <TruckIcon size={ICON_SIZE} color={color} isFilled={isSelected} />
        ) : (
          <AppIcon
            name={isSelected ? tab.icon : `${tab.icon}-outline`}
            size={ICON_SIZE}
            color={color}
          />
        )}
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isCompact ? 1 : 1.3}
      >
        {tab.label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  equalWidthTab: { flexBasis: 0 },
  highlight: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: radii.card,
  },
  compactHighlight: { width: 42 },
  badge: { position: 'absolute', top: -spacing.xs, right: 0 },
});
