import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { formatCoordinates } from '../../utils/coordinates';
import { parseCoordinates } from '../../utils/typedCoordinates';
import { ActionButton } from '../ui/ActionButton';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import type { JobFieldsProps } from './jobFieldsProps';

type PositionStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

export function PickupCoordinatesField({ control }: JobFieldsProps): ReactElement {
  const { location, systemApps } = useServices().device;
  const { field } = useController({ control, name: 'pickupCoordinates' });
  const [status, setStatus] = useState<PositionStatus>('idle');
  const isLongitudeEast = (parseCoordinates(field.value).value?.lng ?? 0) > 0;

  async function fillCurrentPosition(): Promise<void> {
    setStatus('locating');
    if ((await location.permission.request()) !== 'granted') {
      setStatus('denied');
      return;
    }
    const position = await location.getCurrentPosition();
    setStatus(position ? 'idle' : 'unavailable');
    if (position) {
      field.onChange(formatCoordinates(position));
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="pickupCoordinates"
        label="Pickup coordinates (optional)"
        placeholder="31.7815, -103.3460"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        warning={isLongitudeEast ? 'A US longitude starts with a minus sign.' : undefined}
      />
      <ActionButton
        variant="outline"
        isCompact
        icon="locate"
        label="Use my position"
        isBusy={status === 'locating'}
        onPress={fillCurrentPosition}
      />
      {status === 'unavailable' && (
        <Notice tone="warning" message="Your position isn’t available. Try again or type it in." />
      )}
      {status === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Winchline. Turn it on in Settings, or type the coordinates."
        >
          <ActionButton variant="text" label="Open Settings" onPress={systemApps.openSettings} />
        </Notice>
      )}
    </>
  );
}
