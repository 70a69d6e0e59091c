import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { AssetResponse } from '../../services/api/generated';
import {
  describeAsset,
  describeAssetActivity,
  getAssetStatusAppearance,
} from '../../utils/assetLabels';
import { joinDetails } from '../../utils/text';
import { UnitDrawing } from '../drawings/UnitDrawing';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

interface UnitCardProps {
  asset: AssetResponse;
  onPress: () => void;
}

export function UnitCard({ asset, onPress }: UnitCardProps): ReactElement {
  const status = getAssetStatusAppearance(asset);
  const description = describeAsset(asset);
  const activity = describeAssetActivity(asset);
  return (
    <Panel
      accessibilityLabel={joinDetails(asset.unitNumber, status.label, description, activity)}
      contentStyle={styles.content}
      onPress={onPress}
    >
      <UnitDrawing type={asset.type} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="section" numberOfLines={2} style={styles.texts}>
            {asset.unitNumber}
          </AppText>
          <StatusTag {...status} />
        </View>
        <AppText variant="secondary" color="muted">
          {description}
        </AppText>
        <AppText variant="secondary" color="muted" numberOfLines={2}>
          {activity}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
