import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { ActionButton } from './ActionButton';
import { showErrorToast } from './toast';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { systemApps } = useServices().device;

  function startCall(): void {
    systemApps
      .callPhone(phone)
      .catch(() => showErrorToast('This device can’t make calls', `Dial ${phone}`));
  }

  return (
    <ActionButton
      variant="text"
      icon="call"
      label="Call"
      accessibilityLabel={`Call ${name}`}
      onPress={startCall}
    />
  );
}
