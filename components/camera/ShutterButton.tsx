import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PressableArea } from '../ui/PressableArea';

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableArea
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onMedia }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onMedia }]}>
        {isBusy && <ActivityIndicator color={colors.media} />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  ring: { width: 80, height: 80, padding: spacing.xs, borderWidth: 4, borderRadius: radii.pill },
  disc: { flex: 1, justifyContent: 'center', borderRadius: radii.pill },
});
