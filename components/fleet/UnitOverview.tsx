import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { AssetResponse } from '../../services/api/generated';
import {
  describeAssetActivity,
  getAssetStatusAppearance,
  getHeightLabel,
  needsRepair,
} from '../../utils/assetLabels';
import { formatDimension } from '../../utils/dimensions';
import { formatWeight } from '../../utils/weights';
import { UnitDrawing } from '../drawings/UnitDrawing';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Separator } from '../ui/Separator';
import { StatusTag } from '../ui/StatusTag';
import type { UnitChange } from './UnitChangeSheet';

interface UnitOverviewProps {
  asset: AssetResponse;
  onRequestChange: (change: UnitChange) => void;
}

export function UnitOverview({ asset, onRequestChange }: UnitOverviewProps): ReactElement {
  return (
    <>
      <Panel>
        <View style={styles.statusRow}>
          <UnitDrawing type={asset.type} width={112} />
          <View style={styles.statusTexts}>
            <StatusTag {...getAssetStatusAppearance(asset)} />
            <AppText variant="bodyMedium">{describeAssetActivity(asset)}</AppText>
          </View>
        </View>
        <Separator />
        <LabelValueRow label="Length" value={formatDimension(asset.lengthFt)} />
        <LabelValueRow label="Width" value={formatDimension(asset.widthFt)} />
        <LabelValueRow label={getHeightLabel(asset.type)} value={formatDimension(asset.heightFt)} />
        <LabelValueRow label="Axles" value={String(asset.axles)} />
        <LabelValueRow label="Empty weight" value={formatWeight(asset.emptyWeightLb)} />
      </Panel>
      {needsRepair(asset) && (
        <Notice
          tone="danger"
          icon="construct"
          title="Not safe to operate"
          message="Drivers can’t choose this unit until its repair is recorded."
        >
          <ActionButton label="Record repair" isCompact onPress={() => onRequestChange('repair')} />
        </Notice>
      )}
      {asset.currentAssignment?.canRelease && (
        <Notice
          tone="info"
          title={`#${asset.currentAssignment.ticketNumber} is signed for`}
          message="Free this unit now, so that the next load doesn’t wait on the paperwork."
        >
          <ActionButton
            label="Release early"
            isCompact
            onPress={() => onRequestChange('release')}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  statusTexts: { flex: 1, gap: spacing.sm },
});
