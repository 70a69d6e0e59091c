import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { object, string, type InferType } from 'yup';

import { useAllAssets } from '../../hooks/useAssets';
import { useGoBack } from '../../hooks/useGoBack';
import { useCreatePreset } from '../../hooks/usePresets';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { createNameSchema } from '../../utils/accountSchemas';
import { describeAsset } from '../../utils/assetLabels';
import { filterUnitsByKind, type DriverUnit } from '../../utils/unitAvailability';
import { DetailHeader } from '../ui/DetailHeader';
import { FormSkeleton } from '../ui/FormSkeleton';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { QueryScreen } from '../ui/QueryScreen';
import { SelectField } from '../ui/SelectField';
import type { SelectOption } from '../ui/SelectSheet';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';

const TITLE = 'Add preset';

const presetSchema = object({
  name: createNameSchema('Enter a name for the preset.'),
  truckId: string().required('Choose a truck.'),
  trailerId: string().nullable().defined(),
});

function buildUnitOption(unit: DriverUnit): SelectOption<string | null> {
  return { value: unit.id, label: unit.unitNumber, description: describeAsset(unit) };
}

function PresetForm({ units }: { units: readonly DriverUnit[] }): ReactElement {
  const goBack = useGoBack();
  const [clientId] = useState(() => createUuid());
  const { mutateAsync: createPreset } = useCreatePreset();
  const form = useSubmitForm({
    schema: presetSchema,
    defaultValues: { name: '', truckId: '', trailerId: null },
    onSubmit: savePreset,
    onSuccess: goBack,
  });
  const { control } = form;
  const { field: truckField, fieldState: truckState } = useController({ control, name: 'truckId' });
  const { field: trailerField } = useController({ control, name: 'trailerId' });

  async function savePreset(values: InferType<typeof presetSchema>): Promise<void> {
    await createPreset({ ...values, clientId });
    showSuccessToast('Preset saved');
  }

  return (
    <SubmitFormScreen form={form} header={<DetailHeader title={TITLE} />} submitLabel="Save preset">
      <Panel>
        <FormTextField control={control} name="name" label="Preset name" />
        <SelectField
          label="Truck"
          options={filterUnitsByKind(units, 'truck').map(buildUnitOption)}
          value={truckField.value}
          onChange={truckField.onChange}
          error={truckState.error?.message}
          emptyMessage="Ask dispatch to add your truck to the fleet."
        />
        <SelectField
          label="Trailer or float"
          options={[
            { value: null, label: 'No trailer' },
            ...filterUnitsByKind(units, 'trailer').map(buildUnitOption),
          ]}
          value={trailerField.value}
          onChange={trailerField.onChange}
        />
      </Panel>
    </SubmitFormScreen>
  );
}

export function NewPresetScreen(): ReactElement {
  const query = useAllAssets();
  return (
    <QueryScreen title={TITLE} query={query} skeleton={<FormSkeleton fieldCount={3} />}>
      {(units) => <PresetForm units={units} />}
    </QueryScreen>
  );
}
