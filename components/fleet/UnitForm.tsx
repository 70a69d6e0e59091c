import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ASSET_TYPE_LABELS } from '../../constants/assets';
import { useAssetMutation } from '../../hooks/useAssets';
import { useGoBack } from '../../hooks/useGoBack';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { AssetType, type AssetCreate, type AssetResponse } from '../../services/api/generated';
import { MAX_ASSET_AXLES } from '../../services/api/generated/rules';
import { getHeightLabel } from '../../utils/assetLabels';
import { buildAssetRequest, unitFormSchema, type UnitFormValues } from '../../utils/unitForm';
import { AxleCountField } from '../measurements/AxleCountField';
import { DimensionField } from '../measurements/DimensionField';
import { WeightField } from '../measurements/WeightField';
import { AppText } from '../ui/AppText';
import { ChoiceChips } from '../ui/ChoiceChips';
import { ColumnRow } from '../ui/ColumnRow';
import { DetailHeader } from '../ui/DetailHeader';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { SubmitFormScreen } from '../ui/SubmitFormScreen';
import { showSuccessToast } from '../ui/toast';

const TYPE_OPTIONS = Object.values(AssetType).map((value) => ({
  value,
  label: ASSET_TYPE_LABELS[value],
}));

interface UnitFormProps {
  title: string;
  defaultValues: UnitFormValues;
  saveAsset: (request: AssetCreate) => Promise<AssetResponse>;
}

export function UnitForm({ title, defaultValues, saveAsset }: UnitFormProps): ReactElement {
  const goBack = useGoBack();
  const saveMutation = useAssetMutation(saveAsset);
  const form = useSubmitForm({
    schema: unitFormSchema,
    defaultValues,
    fieldByErrorCode: { unit_number_taken: 'unitNumber', asset_in_use: 'type' },
    onSubmit: saveUnit,
    onSuccess: goBack,
  });
  const { control } = form;
  const { field: typeField, fieldState: typeState } = useController({ control, name: 'type' });

  async function saveUnit(values: UnitFormValues): Promise<void> {
    const asset = await saveMutation.mutateAsync(buildAssetRequest(values));
    showSuccessToast(`${asset.unitNumber} saved`);
  }

  return (
    <SubmitFormScreen form={form} header={<DetailHeader title={title} />} submitLabel="Save unit">
      <Panel>
        <FormTextField
          control={control}
          name="unitNumber"
          label="Unit number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ChoiceChips
          label="Type"
          options={TYPE_OPTIONS}
          values={[typeField.value]}
          onToggle={typeField.onChange}
          error={typeState.error?.message}
          isSingleChoice
        />
      </Panel>
      <SectionHeading title="Size and weight" />
      <Panel>
        <ColumnRow>
          <DimensionField control={control} name="lengthFt" label="Length" />
          <DimensionField control={control} name="widthFt" label="Width" />
        </ColumnRow>
        <ColumnRow>
          <DimensionField
            control={control}
            name="heightFt"
            label={getHeightLabel(typeField.value)}
          />
          <AxleCountField control={control} name="axles" max={MAX_ASSET_AXLES} />
        </ColumnRow>
        <WeightField control={control} name="emptyWeightLb" label="Empty weight" />
        <AppText variant="secondary" color="muted">
          Type feet and inches as 8-6 or 8.5. These fill in the driver’s estimate of the loaded rig.
        </AppText>
      </Panel>
    </SubmitFormScreen>
  );
}
