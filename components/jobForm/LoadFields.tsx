import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { JobDetail } from '../../services/api/generated';
import { parseDimension } from '../../utils/dimensions';
import { findExceededLimits, formatMeasurement, type Dimension } from '../../utils/oversize';
import { parseWeight } from '../../utils/weights';
import { getJobTrip } from '../../utils/jobTrip';
import { DimensionField } from '../measurements/DimensionField';
import { WeightField } from '../measurements/WeightField';
import { ColumnRow } from '../ui/ColumnRow';
import { FormTextField } from '../ui/FormTextField';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import type { JobFieldsProps } from './jobFieldsProps';
import { OversizeNotice } from './OversizeNotice';

export function LoadFields({ control, job }: JobFieldsProps & { job?: JobDetail }): ReactElement {
  const { field: oversizeField } = useController({ control, name: 'oversize' });
  const [length, width, height, weight, routeStates, scheduledDate] = useWatch({
    control,
    name: ['loadLengthFt', 'loadWidthFt', 'loadHeightFt', 'loadWeightLb', 'routeStates', 'date'],
  });
  const load = {
    lengthFt: parseDimension(length).value,
    widthFt: parseDimension(width).value,
    heightFt: parseDimension(height).value,
    weightLb: parseWeight(weight).value,
  };
  const trip = { load, measured: job && getJobTrip(job).measured, scheduledDate };
  const isOverLimit = findExceededLimits(trip).length > 0;
  const isOversize = isOverLimit || oversizeField.value;

  function getLimitWarning(dimension: Dimension): string | undefined {
    const exceeded = findExceededLimits({ load }).find((limit) => limit.dimension === dimension);
    return exceeded && `Legal is ${formatMeasurement(dimension, exceeded.limit)}`;
  }

  return (
    <>
      <Panel>
        <FormTextField
          control={control}
          name="loadDesc"
          label="Load description"
          placeholder="Mud pump skid"
        />
        <ColumnRow>
          <DimensionField
            control={control}
            name="loadLengthFt"
            label="Length"
            warning={getLimitWarning('length')}
          />
          <DimensionField
            control={control}
            name="loadWidthFt"
            label="Width"
            warning={getLimitWarning('width')}
          />
        </ColumnRow>
        <ColumnRow>
          <DimensionField
            control={control}
            name="loadHeightFt"
            label="Height"
            warning={getLimitWarning('height')}
          />
          <WeightField
            control={control}
            name="loadWeightLb"
            label="Weight"
            warning={getLimitWarning('weight')}
          />
        </ColumnRow>
        <SwitchRow
          label="Oversize"
          description={
            isOverLimit
              ? 'On because a legal limit is passed'
              : 'Turn on if it will pass a limit once loaded'
          }
          isOn={isOversize}
          isDisabled={isOverLimit}
          onChange={oversizeField.onChange}
        />
      </Panel>
      {isOversize && (
        <OversizeNotice trip={trip} routeStates={routeStates} permits={job?.permits ?? []} />
      )}
    </>
  );
}
