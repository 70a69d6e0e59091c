import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useAllAssets } from '../../hooks/useAssets';
import { usePresets } from '../../hooks/usePresets';
import { useAssetsWithQueue } from '../../hooks/useQueue';
import type { JobDetail, PresetResponse } from '../../services/api/generated';
import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { DetailHeader } from '../ui/DetailHeader';
import { EmptyView } from '../ui/EmptyView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { StepProgress } from '../ui/StepProgress';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { ConfirmStep } from './ConfirmStep';
import { MeasurementStep } from './MeasurementStep';
import { PresetChoices } from './PresetChoices';
import { UnitChoiceCard } from './UnitChoiceCard';
import { UnitStep } from './UnitStep';
import { useAcceptWizard, WIZARD_STEPS, type WizardStep } from './useAcceptWizard';
import { useBackInterceptor } from './useBackInterceptor';

const STEP_TITLES: Record<WizardStep, string> = {
  truck: 'Choose a truck',
  trailer: 'Confirm the trailer',
  measurements: 'Verify measurements',
  confirm: 'Review and confirm',
};

export function AcceptWizard({ job }: { job: JobDetail }): ReactElement {
  const router = useRouter();
  const unitsQuery = useAllAssets();
  const units = useAssetsWithQueue(unitsQuery.data ?? [], unitsQuery.dataUpdatedAt);
  const { data: presets = [] } = usePresets();
  const wizard = useAcceptWizard(job, units);
  const { step, rig } = wizard;

  const isOpen = job.allowedActions.includes('accept') || wizard.isAccepting;
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];
  const onBack = isOpen && previousStep ? () => wizard.openStep(previousStep) : undefined;
  useBackInterceptor(onBack);
  const { discardSheet } = useDiscardGuard(isOpen && !previousStep && wizard.hasCorrections, {
    title: 'Discard your measurements?',
    message: 'The job has not been accepted yet.',
  });

  function openJobsTab(): void {
    router.dismissTo('/jobs');
  }

  function applyPreset({ truckId, trailerId }: PresetResponse): void {
    wizard.selectUnits({ truckId, trailerId });
    wizard.openStep('trailer');
  }

  if (!isOpen) {
    return (
      <ScreenContainer
        header={<DetailHeader title="Accept job" subtitle={`#${job.ticketNumber}`} />}
      >
        <EmptyView
          drawing={<EmptyDrawing name="unavailable" />}
          title={job.status === 'cancelled' ? 'Dispatch cancelled this job' : 'Already accepted'}
          message="There is nothing left to accept here."
          action={{ label: 'Back to Jobs', onPress: openJobsTab }}
        />
      </ScreenContainer>
    );
  }

  const unitStepProps = { query: unitsQuery, units, error: wizard.error, onBack };
  return (
    <ScreenContainer
      header={
        <DetailHeader
          title={STEP_TITLES[step]}
          subtitle={`Step ${stepIndex + 1} of ${WIZARD_STEPS.length} · #${job.ticketNumber}`}
          onBack={onBack}
        >
          <StepProgress stepCount={WIZARD_STEPS.length} completedCount={stepIndex + 1} />
        </DetailHeader>
      }
    >
      {step === 'truck' && (
        <UnitStep
          {...unitStepProps}
          kind="truck"
          selectedId={wizard.selection.truckId}
          onSelect={(truckId) => wizard.selectUnits({ truckId })}
          onContinue={() => wizard.openStep('trailer')}
        >
          {presets.length > 0 && units.length > 0 && (
            <PresetChoices presets={presets} units={units} onApply={applyPreset} />
          )}
        </UnitStep>
      )}
      {step === 'trailer' && (
        <UnitStep
          {...unitStepProps}
          kind="trailer"
          selectedId={wizard.selection.trailerId}
          onSelect={(trailerId) => wizard.selectUnits({ trailerId })}
          onContinue={wizard.startMeasuring}
        >
          <UnitChoiceCard
            icon="remove-circle-outline"
            title="No trailer"
            subtitle="Winch truck or hot shot"
            isSelected={wizard.selection.trailerId === null}
            onPress={() => wizard.selectUnits({ trailerId: null })}
          />
        </UnitStep>
      )}
      {step === 'measurements' && rig && (
        <MeasurementStep wizard={wizard} rig={rig} onBack={onBack} />
      )}
      {step === 'confirm' && rig && (
        <ConfirmStep job={job} wizard={wizard} rig={rig} onBack={onBack} onAccepted={openJobsTab} />
      )}
      {discardSheet}
    </ScreenContainer>
  );
}
