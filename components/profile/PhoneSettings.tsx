import type { ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { useBiometricUnlock } from '../../hooks/useBiometricUnlock';
import { useStores } from '../../hooks/useStores';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Panel } from '../ui/Panel';
import { Separator } from '../ui/Separator';
import { SwitchRow } from '../ui/SwitchRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PhoneSettings(): ReactElement {
  const stores = useStores();
  const appearance = useAppearance();
  const { method, preference, enable, disable } = useBiometricUnlock();
  const isUnlockOn = preference === 'enabled';

  return (
    <Panel>
      {(method !== null || isUnlockOn) && (
        <>
          <SwitchRow
            label={`Unlock with ${method?.name ?? 'face or fingerprint'}`}
            description="Asked each time Winchline starts"
            isOn={isUnlockOn}
            onChange={isUnlockOn ? disable : enable}
          />
          <Separator />
        </>
      )}
      <ChoiceChips
        label="Appearance"
        isSingleChoice
        options={APPEARANCE_OPTIONS}
        values={[appearance]}
        onToggle={stores.appearance.setState}
      />
    </Panel>
  );
}
