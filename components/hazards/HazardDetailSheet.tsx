import { useState, type ReactElement } from 'react';

import { HAZARD_KINDS } from '../../constants/hazardKinds';
import { useClearHazard } from '../../hooks/useHazards';
import { useCurrentUser, useIsOfficeUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { getPostedAtMs, type ActiveHazard } from '../../services/hazards/activeHazards';
import {
  formatCoordinates,
  formatRelativePosition,
  type Coordinates,
} from '../../utils/coordinates';
import { joinDetails } from '../../utils/text';
import { formatAge } from '../../utils/times';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Notice } from '../ui/Notice';
import { showSuccessToast } from '../ui/toast';
import { formatTimeLeft } from './formatTimeLeft';

interface HazardDetailSheetProps {
  hazard: ActiveHazard;
  ownPosition?: Coordinates | null;
  nowMs: number;
  onClose: () => void;
}

export function HazardDetailSheet({
  hazard,
  ownPosition,
  nowMs,
  onClose,
}: HazardDetailSheetProps): ReactElement {
  const { label, tone, icon } = HAZARD_KINDS[hazard.kind];
  const isAuthor = useCurrentUser().id === hazard.driverId;
  const author = isAuthor || hazard.driverName === undefined ? 'You' : hazard.driverName;
  const canClear = useIsOfficeUser() || isAuthor;
  const clearHazard = useClearHazard();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    // This sheet unmounts with the alert, before the callbacks of `mutate` would run.
    clearHazard.mutateAsync(hazard).then(
      () => showSuccessToast('Alert cleared'),
      () => undefined, // Shown from `clearHazard.error`.
    );
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        isVisible
        title="Clear this alert?"
        message="It disappears for every driver. Clear it only when the road is safe again."
        confirmLabel="Clear for everyone"
        isDestructive
        isBusy={clearHazard.isPending}
        error={clearHazard.error ? getErrorMessage(clearHazard.error) : undefined}
        onConfirm={confirmClear}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={label}
      onClose={onClose}
      footer={
        canClear && (
          <ActionButton
            variant="outline"
            label="Clear alert"
            icon="checkmark-done"
            shouldGrow
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      {hazard.note !== null && <Notice tone={tone} icon={icon} title={hazard.note} />}
      {ownPosition && (
        <LabelValueRow label="From you" value={formatRelativePosition(ownPosition, hazard)} />
      )}
      <LabelValueRow label="Position" value={formatCoordinates(hazard)} />
      <LabelValueRow
        label="Posted"
        value={joinDetails(
          formatAge(getPostedAtMs(hazard), nowMs),
          formatTimeLeft(hazard.expiresAtMs - nowMs),
        )}
      />
      <LabelValueRow label="Posted by" value={author} />
    </BottomSheet>
  );
}
