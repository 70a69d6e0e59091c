import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAsset } from '../../hooks/useAssets';
import { updateAsset } from '../../services/api/generated';
import { buildUnitFormValues } from '../../utils/unitForm';
import { DetailHeader } from '../ui/DetailHeader';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { UnitForm } from './UnitForm';

export function EditUnitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAsset(id);
  return (
    <ScreenContainer header={<DetailHeader title="Edit unit" subtitle={query.data?.unitNumber} />}>
      <QueryView query={query}>
        {(asset) => (
          <UnitForm
            defaultValues={buildUnitFormValues(asset)}
            saveAsset={(request) => updateAsset(id, request)}
          />
        )}
      </QueryView>
    </ScreenContainer>
  );
}
