import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ASSET_TYPE_LABELS } from '../../constants/assets';
import { spacing } from '../../constants/theme';
import type { ImportRow } from '../../services/api/generated';
import { formatDimension } from '../../utils/dimensions';
import { formatCount, joinDetails } from '../../utils/text';
import { formatWeight } from '../../utils/weights';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';
import { IMPORT_ROW_APPEARANCES } from './importRowAppearances';

export function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { asset } = row;
  const appearance = IMPORT_ROW_APPEARANCES[row.status];
  return (
    <Panel
      contentStyle={styles.content}
      flags={row.problems.map((label) => ({ ...appearance, label }))}
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="captionStrong" color="muted">
            {joinDetails(`Row ${row.rowNumber}`, row.sheetName)}
          </AppText>
          <AppText variant="section" numberOfLines={2}>
            {row.unitNumber || 'No unit number'}
          </AppText>
        </View>
        <StatusTag {...appearance} />
      </View>
      {asset && (
        <View>
          <AppText variant="secondary" color="muted">
            {joinDetails(
              ASSET_TYPE_LABELS[asset.type],
              formatCount(asset.axles, 'axle'),
              formatWeight(asset.emptyWeightLb),
            )}
          </AppText>
          <AppText variant="secondary" color="muted">
            {joinDetails(
              `${formatDimension(asset.lengthFt)} long`,
              `${formatDimension(asset.widthFt)} wide`,
              `${formatDimension(asset.heightFt)} ${asset.type === 'truck' ? 'high' : 'deck'}`,
            )}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  header: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
