import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { PermissionState } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { HazardKind } from '../../services/api/generated';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { HazardButtons } from './HazardButtons';
import { HazardNoteSheet } from './HazardNoteSheet';

interface PostedHazard {
  clientId: string;
  kind: HazardKind;
}

/** The three buttons, and the sheets that can follow a tap on one. */
export function HazardReporter({ permission }: { permission: PermissionState }): ReactElement {
  const { device, queue } = useServices();
  const router = useRouter();
  const [pendingKind, setPendingKind] = useState<HazardKind | null>(null);
  const [postedHazard, setPostedHazard] = useState<PostedHazard | null>(null);
  const [prompt, setPrompt] = useState<'settings' | 'incidentReport' | null>(null);

  async function postHazard(kind: HazardKind): Promise<void> {
    if ((await permission.request()) !== 'granted') {
      setPrompt('settings');
      return;
    }
    const position = await device.location.getCurrentPosition();
    if (position === null) {
      showErrorToast(
        'Location unavailable',
        'Nothing was posted. Check that location is on, then try again.',
      );
      return;
    }
    const clientId = queue.enqueue({ kind: 'hazard', payload: { kind, ...position, note: null } });
    device.haptics.play('success');
    setPostedHazard({ clientId, kind });
  }

  function handlePress(kind: HazardKind): void {
    setPendingKind(kind);
    postHazard(kind)
      .catch(() => showErrorToast('The alert wasn’t posted', 'Try again.'))
      .finally(() => setPendingKind(null));
  }

  function finishNote({ clientId, kind }: PostedHazard, note: string): void {
    if (note !== '') {
      queue.updateHazardNote(clientId, note);
    }
    setPostedHazard(null);
    setPrompt(kind === 'accident' ? 'incidentReport' : null);
  }

  function undoHazard({ clientId }: PostedHazard): void {
    queue.withdrawHazard(clientId);
    setPostedHazard(null);
    showSuccessToast('Alert taken back');
  }

  return (
    <>
      <HazardButtons pendingKind={pendingKind} onPress={handlePress} />
      {postedHazard && (
        <HazardNoteSheet
          key={postedHazard.clientId}
          {...postedHazard}
          onFinish={(note) => finishNote(postedHazard, note)}
          onUndo={() => undoHazard(postedHazard)}
        />
      )}
      <ConfirmSheet
        isVisible={prompt === 'settings'}
        title="Allow location to post alerts"
        message="An alert tells other drivers where to watch out, so it needs your position. Nothing was posted."
        confirmLabel="Open Settings"
        onClose={() => setPrompt(null)}
        onConfirm={() => {
          setPrompt(null);
          void device.systemApps.openSettings();
        }}
      />
      <ConfirmSheet
        isVisible={prompt === 'incidentReport'}
        title="Were you involved?"
        message="If anyone is hurt, call 911 first. If you or your truck were part of it, the office needs an incident report."
        confirmLabel="Start incident report"
        cancelLabel="No"
        onClose={() => setPrompt(null)}
        onConfirm={() => {
          setPrompt(null);
          router.push('/safety-reports/new?category=incident');
        }}
      />
    </>
  );
}
