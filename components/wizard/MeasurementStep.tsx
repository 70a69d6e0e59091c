import type { ReactElement } from 'react';

import { MAX_COMBINED_AXLES } from '../../services/api/generated/rules';
import {
  DIMENSION_KEYS,
  findExceededLimits,
  formatMeasurement,
  type Dimension,
} from '../../utils/oversize';
import { AxleCountField } from '../measurements/AxleCountField';
import { DimensionField } from '../measurements/DimensionField';
import { WeightField } from '../measurements/WeightField';
import { AppText } from '../ui/AppText';
import { ColumnRow } from '../ui/ColumnRow';
import { Panel } from '../ui/Panel';
import { MeasurementDrawing } from './MeasurementDrawing';
import { OversizeWarning } from './OversizeWarning';
import { StepButtons } from './StepButtons';
import { StepForm } from './StepForm';
import type { AcceptWizardState, Rig } from './useAcceptWizard';

interface MeasurementStepProps {
  wizard: AcceptWizardState;
  rig: Rig;
  onBack?: () => void;
}

export function MeasurementStep({ wizard, rig, onBack }: MeasurementStepProps): ReactElement {
  const { control, values, measured } = wizard;
  const exceededLimits = findExceededLimits({ load: measured });

  function renderField(dimension: Dimension, label: string): ReactElement {
    const name = DIMENSION_KEYS[dimension];
    const exceededLimit = exceededLimits.find((entry) => entry.dimension === dimension);
    const Field = dimension === 'weight' ? WeightField : DimensionField;
    return (
      <Field
        control={control}
        name={name}
        label={label}
        warning={exceededLimit && `Legal is ${formatMeasurement(dimension, exceededLimit.limit)}`}
        hint={
          values[name] === rig.estimate[name] ? undefined : `Estimate was ${rig.estimate[name]}`
        }
      />
    );
  }

  return (
    <StepForm
      wizard={wizard}
      footer={<StepButtons onBack={onBack} onPress={wizard.finishMeasuring} />}
    >
      <Panel>
        <MeasurementDrawing measured={measured} carrierType={(rig.trailer ?? rig.truck).type} />
        <ColumnRow>
          {renderField('length', 'Length')}
          {renderField('width', 'Width')}
        </ColumnRow>
        <ColumnRow>
          {renderField('height', 'Height')}
          <AxleCountField control={control} name="axles" max={MAX_COMBINED_AXLES} />
        </ColumnRow>
        {renderField('weight', 'Gross weight')}
        {!rig.trailer && (
          <AppText variant="secondary" color="muted">
            The estimated height leaves out the truck’s bed. Measure from the ground.
          </AppText>
        )}
      </Panel>
      <OversizeWarning wizard={wizard} />
      {!wizard.notice && (
        <AppText variant="secondary" color="muted">
          These start as an estimate. Correct them to what you measure on the loaded rig.
        </AppText>
      )}
    </StepForm>
  );
}
