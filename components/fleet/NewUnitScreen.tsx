import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { createAsset } from '../../services/api/generated';
import { NEW_UNIT_VALUES } from '../../utils/unitForm';
import { DetailHeader } from '../ui/DetailHeader';
import { ScreenContainer } from '../ui/ScreenContainer';
import { UnitForm } from './UnitForm';

export function NewUnitScreen(): ReactElement {
  const [clientId] = useState(() => createUuid());
  return (
    <ScreenContainer header={<DetailHeader title="Add unit" />}>
      <UnitForm
        defaultValues={NEW_UNIT_VALUES}
        saveAsset={(request) => createAsset({ ...request, clientId })}
      />
    </ScreenContainer>
  );
}
