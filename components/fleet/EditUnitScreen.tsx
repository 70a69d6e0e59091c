import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAsset } from '../../hooks/useAssets';
import { updateAsset, type AssetResponse } from '../../services/api/generated';
import { buildUnitFormValues, pickChangedFields } from '../../utils/unitForm';
import { FormSkeleton } from '../ui/FormSkeleton';
import { QueryScreen } from '../ui/QueryScreen';
import { UnitForm } from './UnitForm';

const TITLE = 'Edit unit';

function EditUnitForm({ asset }: { asset: AssetResponse }): ReactElement {
  // Only the fields changed here are sent, so that a colleague's edit of the others is kept.
  const [originalAsset] = useState(asset);
  return (
    <UnitForm
      title={TITLE}
      defaultValues={buildUnitFormValues(originalAsset)}
      saveAsset={(request) => updateAsset(asset.id, pickChangedFields(request, originalAsset))}
    />
  );
}

export function EditUnitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAsset(id);
  return (
    <QueryScreen title={TITLE} query={query} skeleton={<FormSkeleton fieldCount={5} />}>
      {(asset) => <EditUnitForm asset={asset} />}
    </QueryScreen>
  );
}
