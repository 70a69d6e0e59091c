import type { ReactElement } from 'react';

import type { PresetResponse } from '../../services/api/generated';
import { formatJobUnits } from '../../utils/jobLabels';
import { getPresetAvailability, type DriverUnit } from '../../utils/unitAvailability';
import { SectionHeading } from '../ui/SectionHeading';
import { UnitChoiceCard } from './UnitChoiceCard';

interface PresetChoicesProps {
  presets: readonly PresetResponse[];
  units: readonly DriverUnit[];
  onApply: (preset: PresetResponse) => void;
}

export function PresetChoices({ presets, units, onApply }: PresetChoicesProps): ReactElement {
  return (
    <>
      <SectionHeading title="Your presets" isFirst />
      {presets.map((preset) => (
        <UnitChoiceCard
          key={preset.id}
          {...getPresetAvailability(preset, units)}
          icon="bookmark"
          title={preset.name}
          subtitle={formatJobUnits(preset)}
          onPress={() => onApply(preset)}
        />
      ))}
    </>
  );
}
