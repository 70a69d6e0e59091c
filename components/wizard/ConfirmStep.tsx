import { useState, type ReactElement } from 'react';

import { useCompanyTimeZone } from '../../hooks/useCompany';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCreatePreset, usePresets } from '../../hooks/usePresets';
import { useQueuedAppearance } from '../../hooks/useQueuedAppearance';
import type { JobDetail } from '../../services/api/generated';
import { MAX_NAME_LENGTH } from '../../services/api/generated/rules';
import { formatJobUnits } from '../../utils/jobLabels';
import { formatSize } from '../../utils/oversize';
import { readRigFormValues } from '../../utils/rigForm';
import { formatCount, joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/times';
import { formatWeight } from '../../utils/weights';
import { AppText } from '../ui/AppText';
import { LabelValueRow } from '../ui/LabelValueRow';
import { Panel } from '../ui/Panel';
import { RouteStops } from '../ui/RouteStops';
import { Separator } from '../ui/Separator';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { OversizeWarning } from './OversizeWarning';
import { StepButtons } from './StepButtons';
import { StepForm } from './StepForm';
import type { AcceptWizardState, Rig } from './useAcceptWizard';

interface ConfirmStepProps {
  job: JobDetail;
  wizard: AcceptWizardState;
  rig: Rig;
  onBack?: () => void;
  onAccepted: () => void;
}

export function ConfirmStep({
  job,
  wizard,
  rig,
  onBack,
  onAccepted,
}: ConfirmStepProps): ReactElement {
  const timeZone = useCompanyTimeZone();
  const isOnline = useIsOnline();
  const queuedMessage = useQueuedAppearance().label;
  const { data: presets = [] } = usePresets();
  const { mutateAsync: createPreset } = useCreatePreset();
  const [isPresetRequested, setIsPresetRequested] = useState(false);
  const [presetName, setPresetName] = useState('');

  const measurements = readRigFormValues(wizard.values);
  const truckId = rig.truck.id;
  const trailerId = rig.trailer?.id ?? null;
  const defaultPresetName = formatJobUnits({
    truckUnitNumber: rig.truck.unitNumber,
    trailerUnitNumber: rig.trailer?.unitNumber ?? null,
  });
  const hasPreset = presets.some(
    (preset) => preset.truckId === truckId && preset.trailerId === trailerId,
  );
  const shouldSavePreset = isPresetRequested && isOnline;

  async function confirmJob(): Promise<void> {
    const outcome = await wizard.acceptJob(rig);
    if (outcome === null) {
      return;
    }
    showSuccessToast(
      `#${job.ticketNumber} accepted`,
      outcome === 'queued' ? queuedMessage : undefined,
    );
    if (shouldSavePreset) {
      createPreset({ name: presetName.trim() || defaultPresetName, truckId, trailerId }).catch(() =>
        showErrorToast(
          'Preset not saved',
          'The job is accepted. Add the preset from Profile later.',
        ),
      );
    }
    onAccepted();
  }

  return (
    <StepForm
      wizard={wizard}
      footer={
        <StepButtons
          label="Confirm and go"
          variant="accent"
          icon="navigate"
          isBusy={wizard.isAccepting}
          onBack={onBack}
          onPress={confirmJob}
        />
      }
    >
      <Panel>
        <AppText variant="section">{job.loadDesc}</AppText>
        <RouteStops pickup={job.pickup} dropoff={job.dropoff} />
        <Separator />
        <LabelValueRow label="Scheduled" value={formatDateTime(job.scheduledAt, timeZone)} />
        <LabelValueRow label="Truck" value={rig.truck.unitNumber} />
        <LabelValueRow label="Trailer or float" value={rig.trailer?.unitNumber ?? 'No trailer'} />
        <LabelValueRow label="L × W × H" value={formatSize(measurements)} />
        <LabelValueRow
          label="Gross weight"
          value={joinDetails(
            formatWeight(measurements.weightLb),
            formatCount(measurements.axles, 'axle'),
          )}
        />
      </Panel>
      <OversizeWarning wizard={wizard} />
      {!hasPreset && (
        <Panel>
          <SwitchRow
            label="Save as preset"
            description={
              isOnline ? 'Choose this rig in one tap next time.' : 'Saving a preset needs signal.'
            }
            isOn={shouldSavePreset}
            isDisabled={!isOnline}
            onChange={setIsPresetRequested}
          />
          {shouldSavePreset && (
            <TextField
              label="Preset name"
              hint={`Leave it blank to use “${defaultPresetName}”`}
              maxLength={MAX_NAME_LENGTH}
              value={presetName}
              onChangeText={setPresetName}
            />
          )}
        </Panel>
      )}
    </StepForm>
  );
}
