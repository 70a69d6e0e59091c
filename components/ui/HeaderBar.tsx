import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, type TextVariant } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s for the trailing edge. */
  actions?: ReactNode;
  /** Rendered under the title, inside the screen margins: tabs, step progress or a search input. */
  children?: ReactNode;
}

interface HeaderBarProps extends HeaderProps {
  titleVariant: TextVariant;
  leading?: ReactNode;
}

/** The layout shared by `TabHeader` and `DetailHeader`. */
export function HeaderBar({
  title,
  titleVariant,
  subtitle,
  leading,
  actions,
  children,
}: HeaderBarProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View style={styles.row}>
        {leading}
        <View style={[styles.titles, !leading && styles.titlesAtMargin]}>
          <AppText role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.extension}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md },
  titlesAtMargin: { paddingLeft: spacing.md },
  extension: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
});
