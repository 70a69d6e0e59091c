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
import { ActionButton } from '../ui/ActionButton';
import { DetailHeader } from '../ui/DetailHeader';
import { FormContainer } from '../ui/FormContainer';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SelectField } from '../ui/SelectField';
import type { SelectOption } from '../ui/SelectSheet';
import { showSuccessToast } from '../ui/toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';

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
  const { control, submit, isDirty, isSubmitting, error } = useSubmitForm({
    schema: presetSchema,
    defaultValues: { name: '', truckId: '', trailerId: null },
    onSubmit: savePreset,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const { field: truckField, fieldState: truckState } = useController({ control, name: 'truckId' });
  const { field: trailerField } = useController({ control, name: 'trailerId' });

  async function savePreset(values: InferType<typeof presetSchema>): Promise<void> {
    await createPreset({ ...values, clientId });
    showSuccessToast('Preset saved');
    allowLeaving();
    goBack();
  }

  return (
    <FormContainer
      error={error}
      footer={
        <ActionButton label="Save preset" isBusy={isSubmitting} shouldGrow onPress={submit} />
      }
    >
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
      {discardSheet}
    </FormContainer>
  );
}

export function NewPresetScreen(): ReactElement {
  const query = useAllAssets();
  return (
    <ScreenContainer header={<DetailHeader title="Add preset" />}>
      <QueryView query={query}>{(units) => <PresetForm units={units} />}</QueryView>
    </ScreenContainer>
  );
}
