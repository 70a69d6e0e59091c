import type { ReactElement } from 'react';

import { useAssetMutation } from '../../hooks/useAssets';
import {
  releaseAsset,
  repairAsset,
  updateAsset,
  type AssetResponse,
} from '../../services/api/generated';
import { MutationSheet } from '../ui/MutationSheet';

export type UnitChange = 'release' | 'repair' | 'retire' | 'restore';

interface UnitChangeDefinition {
  /** Followed by the unit number and a question mark. */
  question: string;
  message: string;
  confirmLabel: string;
  /** Preceded by the unit number. */
  result: string;
  sendRequest: (assetId: string) => Promise<AssetResponse>;
}

const UNIT_CHANGES: Record<UnitChange, UnitChangeDefinition> = {
  release: {
    question: 'Release',
    message: 'It becomes available for the next load. Its ticket still waits for your decision.',
    confirmLabel: 'Release unit',
    result: 'released',
    sendRequest: releaseAsset,
  },
  repair: {
    question: 'Record the repair of',
    message: 'Confirm that the defect is fixed. Drivers can then choose this unit again.',
    confirmLabel: 'Put back in service',
    result: 'is back in service',
    sendRequest: repairAsset,
  },
  retire: {
    question: 'Retire',
    message: 'Drivers can no longer choose it. Its history stays, and you can restore it later.',
    confirmLabel: 'Retire unit',
    result: 'retired',
    sendRequest: (assetId) => updateAsset(assetId, { status: 'retired' }),
  },
  restore: {
    question: 'Restore',
    message: 'It goes back on the fleet list.',
    confirmLabel: 'Restore unit',
    result: 'restored',
    sendRequest: (assetId) => updateAsset(assetId, { status: 'available' }),
  },
};

interface UnitChangeSheetProps {
  asset: Pick<AssetResponse, 'id' | 'unitNumber'>;
  change: UnitChange;
  onClose: () => void;
}

export function UnitChangeSheet({ asset, change, onClose }: UnitChangeSheetProps): ReactElement {
  const { question, message, confirmLabel, result, sendRequest } = UNIT_CHANGES[change];
  const mutation = useAssetMutation(sendRequest);

  return (
    <MutationSheet
      isVisible
      title={`${question} ${asset.unitNumber}?`}
      message={message}
      confirmLabel={confirmLabel}
      isDestructive={change === 'retire'}
      mutation={mutation}
      input={asset.id}
      successMessage={`${asset.unitNumber} ${result}`}
      onClose={onClose}
    />
  );
}
