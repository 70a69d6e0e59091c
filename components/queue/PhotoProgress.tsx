import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { UploadItem } from '../../services/queue/queueItem';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';

export function PhotoProgress({ item }: { item: UploadItem }): ReactElement {
  const { colors } = useAppTheme();
  const { photos, missingPhotoIds } = item;
  const sentCount = photos.filter(({ id }) => missingPhotoIds?.includes(id) === false).length;
  const label = `${sentCount} of ${formatCount(photos.length, 'photo')} sent`;
  const width = `${(100 * sentCount) / photos.length}%` as const;

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width, backgroundColor: colors.primaryText }]} />
      </View>
      <AppText variant="caption" color="muted" isTabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, borderRadius: radii.pill },
  bar: { height: 4, borderRadius: radii.pill },
});
