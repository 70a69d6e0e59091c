import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { createAsset } from '../../services/api/generated';
import { NEW_UNIT_VALUES } from '../../utils/unitForm';
import { UnitForm } from './UnitForm';

export function NewUnitScreen(): ReactElement {
  const [clientId] = useState(() => createUuid());
  return (
    <UnitForm
      title="Add unit"
      defaultValues={NEW_UNIT_VALUES}
      saveAsset={(request) => createAsset({ ...request, clientId })}
    />
  );
}
