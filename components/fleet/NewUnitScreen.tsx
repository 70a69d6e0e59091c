import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  createAsset,
  updateAsset,
  type AssetCreate,
  type AssetResponse,
} from '../../services/api/generated';
import { NEW_UNIT_VALUES, pickChangedFields } from '../../utils/unitForm';
import { UnitForm } from './UnitForm';

export function NewUnitScreen(): ReactElement {
  const [clientId] = useState(() => createUuid());

  async function saveAsset(request: AssetCreate): Promise<AssetResponse> {
    const asset = await createAsset({ ...request, clientId });
    // A retry after a lost response returns the first attempt's asset, without any later edit.
    const changes = pickChangedFields(request, asset);
    return Object.keys(changes).length > 0 ? updateAsset(asset.id, changes) : asset;
  }

  return <UnitForm title="Add unit" defaultValues={NEW_UNIT_VALUES} saveAsset={saveAsset} />;
}
