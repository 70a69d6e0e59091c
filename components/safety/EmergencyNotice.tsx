import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { showErrorToast } from '../ui/toast';

export function EmergencyNotice(): ReactElement {
  const { systemApps } = useServices().device;

  function callEmergencyNumber(): void {
    systemApps.callPhone('911').catch(() => showErrorToast('Call 911 from another phone'));
  }

  return (
    <Notice tone="danger" icon="medkit" title="Anyone hurt? Call 911 first.">
      <ActionButton
        isCompact
        variant="danger"
        icon="call"
        label="Call 911"
        onPress={callEmergencyNumber}
      />
    </Notice>
  );
}
