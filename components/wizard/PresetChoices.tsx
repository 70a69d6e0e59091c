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
  const choices = presets
    .map((preset) => ({ preset, ...getPresetAvailability(preset, units) }))
    .sort((first, second) => Number(second.isSelectable) - Number(first.isSelectable));
  return (
    <>
      <SectionHeading title="Your presets" isFirst />
      {choices.map(({ preset, ...availability }) => (
        <UnitChoiceCard
          key={preset.id}
          {...availability}
          icon="bookmark"
          title={preset.name}
          subtitle={formatJobUnits(preset)}
          onPress={() => onApply(preset)}
        />
      ))}
    </>
  );
}
