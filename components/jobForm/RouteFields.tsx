import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useJobSuggestions } from '../../hooks/useJobs';
import { RouteState } from '../../services/api/generated';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Panel } from '../ui/Panel';
import { Separator } from '../ui/Separator';
import type { JobFieldsProps } from './jobFieldsProps';
import { PickupCoordinatesField } from './PickupCoordinatesField';
import { SuggestedTextField } from './SuggestedTextField';

const STATE_OPTIONS = Object.values(RouteState).map((state) => ({
  value: state,
  label: ROUTE_STATE_NAMES[state],
}));

export function RouteFields({ control }: JobFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'routeStates' });
  const locationProps = {
    control,
    placeholder: 'Yard, lease or rig',
    suggestions: useJobSuggestions().data?.locations,
  };

  function toggleState(state: RouteState): void {
    const otherStates = field.value.filter((selectedState) => selectedState !== state);
    const states = field.value.includes(state) ? otherStates : [...otherStates, state];
    // In the server's order, so that the same states never count as a change.
    field.onChange(Object.values(RouteState).filter((candidate) => states.includes(candidate)));
  }

  return (
    <Panel>
      <SuggestedTextField {...locationProps} name="pickup" label="Pickup" />
      <SuggestedTextField {...locationProps} name="dropoff" label="Drop-off" />
      <ChoiceChips
        label="States on the route"
        options={STATE_OPTIONS}
        values={field.value}
        error={fieldState.error?.message}
        onToggle={toggleState}
      />
      <Separator />
      <PickupCoordinatesField control={control} />
    </Panel>
  );
}
