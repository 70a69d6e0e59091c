import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './FilterChips';
import { formatOptionLabel } from './OptionChip';
import { PressableArea } from './PressableArea';

/** Render it as the last child of a header, where its underline meets the header's border. */
export function SectionTabs<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { borderColor: colors.primaryText }]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'primaryText' : 'muted'}>
              {formatOptionLabel(option)}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: -spacing.xs, marginBottom: -spacing.md },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
