import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INBOX_ROUTE_NAME, type TabDefinition } from '../../constants/tabs';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useUnreadCount } from '../../hooks/useNotifications';
import { TabButton } from './TabButton';

const MAX_EQUAL_WIDTH_TAB_COUNT = 5;

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const unreadCount = useUnreadCount();

  function openTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.routeName}
          isCompact={tabs.length > MAX_EQUAL_WIDTH_TAB_COUNT}
          badgeCount={tab.routeName === INBOX_ROUTE_NAME ? unreadCount : 0}
          onPress={() => openTab(tab.routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.xs },
});
