import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useAcceptJob } from '../../hooks/useDriverJobs';
import { ApiError } from '../../services/api/apiError';
import type { JobDetail } from '../../services/api/generated';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import type { AcceptOutcome } from '../../services/queue/createQueue';
import { createYupResolver } from '../../utils/createYupResolver';
import { getOversizeNotice, type OversizeNotice } from '../../utils/jobPermits';
import type { PartialDimensions } from '../../utils/oversize';
import { estimateRig } from '../../utils/rigEstimate';
import {
  BLANK_RIG_VALUES,
  buildRigFormValues,
  parseRigFormValues,
  readRigFormValues,
  rigFormSchema,
  type RigFormValues,
} from '../../utils/rigForm';
import { getUnitAvailability, type DriverUnit } from '../../utils/unitAvailability';

export const WIZARD_STEPS = ['truck', 'trailer', 'measurements', 'confirm'] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

interface UnitSelection {
  truckId?: string;
  /** Undefined until the driver chooses; null for "No trailer". */
  trailerId?: string | null;
}

export interface Rig {
  truck: DriverUnit;
  trailer: DriverUnit | null;
  estimate: RigFormValues;
}

export interface AcceptWizardState {
  step: WizardStep;
  selection: UnitSelection;
  /** Null until a truck is chosen. */
  rig: Rig | null;
  control: Control<RigFormValues>;
  values: RigFormValues;
  measured: PartialDimensions;
  /** The driver has changed a value of the estimate. */
  hasCorrections: boolean;
  notice: OversizeNotice | null;
  isAcknowledged: boolean;
  error: string | undefined;
  /** True from Confirm until the screen closes or the request is refused. */
  isAccepting: boolean;
  selectUnits: (changes: UnitSelection) => void;
  setIsAcknowledged: (isAcknowledged: boolean) => void;
  openStep: (step: WizardStep) => void;
  startMeasuring: () => void;
  finishMeasuring: () => void;
  /** Resolves to null when the job was not accepted; `error` then says why. */
  acceptJob: (rig: Rig) => Promise<AcceptOutcome | null>;
}

const ACKNOWLEDGEMENT_ERROR = 'Read the oversize warning and check its box to go on.';

function buildRig(
  job: JobDetail,
  units: readonly DriverUnit[],
  selection: UnitSelection,
): Rig | null {
  const truck = units.find(({ id }) => id === selection.truckId);
  if (!truck) {
    return null;
  }
  const trailer = units.find(({ id }) => id === selection.trailerId) ?? null;
  const estimate = buildRigFormValues(estimateRig(truck, trailer, job));
  return { truck, trailer, estimate };
}

export function useAcceptWizard(job: JobDetail, units: readonly DriverUnit[]): AcceptWizardState {
  const acceptMutation = useAcceptJob();
  const [clientId] = useState(() => createUuid());
  const [step, setStep] = useState<WizardStep>('truck');
  const [error, setError] = useState<string>();
  const [selection, setSelection] = useState<UnitSelection>({});
  // The text is kept in place of a flag, so that a changed warning must be acknowledged again.
  const [acknowledgedText, setAcknowledgedText] = useState<string | null>(null);
  const form = useForm({
    resolver: createYupResolver(rigFormSchema),
    defaultValues: BLANK_RIG_VALUES,
  });
  const values = { ...BLANK_RIG_VALUES, ...useWatch({ control: form.control }) };
  const hasCorrections = Object.keys(form.formState.dirtyFields).length > 0;

  const rig = buildRig(job, units, selection);
  const measured = parseRigFormValues(values);
  const notice = getOversizeNotice(job, measured);
  const warningText = notice?.acknowledgement ? `${notice.title} ${notice.message}` : null;
  const isAcknowledged = warningText !== null && warningText === acknowledgedText;
  const needsAcknowledgement = warningText !== null && !isAcknowledged;
  const isAccepting = acceptMutation.isPending || acceptMutation.isSuccess;

  function openStep(nextStep: WizardStep): void {
    if (!isAccepting) {
      setError(undefined);
      setStep(nextStep);
    }
  }

  function returnToUnitStep({ type, unitNumber }: DriverUnit): void {
    const kind = type === 'truck' ? 'truck' : 'trailer';
    setStep(kind);
    setError(`${unitNumber} is no longer available. Choose another ${kind}.`);
  }

  function showRefusal(refusal: unknown, { truck, trailer }: Rig): void {
    const fields = refusal instanceof ApiError ? refusal.fields : {};
    if ('truckId' in fields) {
      returnToUnitStep(truck);
    } else if ('trailerId' in fields && trailer) {
      returnToUnitStep(trailer);
    } else {
      setError(getErrorMessage(refusal));
    }
  }

  async function acceptJob(acceptedRig: Rig): Promise<AcceptOutcome | null> {
    if (needsAcknowledgement) {
      setError(ACKNOWLEDGEMENT_ERROR);
      return null;
    }
    const { truck, trailer } = acceptedRig;
    // The server does not refuse a queued acceptance, so a unit known to be unavailable stops here.
    const unavailableUnit = [truck, trailer].find(
      (unit) => unit && !getUnitAvailability(unit).isSelectable,
    );
    if (unavailableUnit) {
      returnToUnitStep(unavailableUnit);
      return null;
    }
    const measurements = readRigFormValues(values);
    try {
      return await acceptMutation.mutateAsync({
        kind: 'accept',
        clientId,
        job: { id: job.id, ticketNumber: job.ticketNumber },
        truckUnitNumber: truck.unitNumber,
        trailerUnitNumber: trailer?.unitNumber ?? null,
        payload: {
          truckId: truck.id,
          trailerId: trailer?.id ?? null,
          measuredLengthFt: measurements.lengthFt,
          measuredWidthFt: measurements.widthFt,
          measuredHeightFt: measurements.heightFt,
          measuredWeightLb: measurements.weightLb,
          measuredAxles: measurements.axles,
          oversizeAcknowledged: isAcknowledged,
        },
      });
    } catch (refusal) {
      showRefusal(refusal, acceptedRig);
      return null;
    }
  }

  return {
    step,
    selection,
    rig,
    control: form.control,
    values,
    measured,
    hasCorrections,
    notice,
    isAcknowledged,
    error,
    isAccepting,
    openStep,
    acceptJob,
    selectUnits(changes) {
      setError(undefined);
      setSelection({ ...selection, ...changes });
    },
    setIsAcknowledged(isChecked) {
      setError(undefined);
      setAcknowledgedText(isChecked ? warningText : null);
    },
    startMeasuring() {
      form.reset(rig?.estimate, { keepDirtyValues: hasCorrections });
      openStep('measurements');
    },
    finishMeasuring: form.handleSubmit(() =>
      needsAcknowledgement ? setError(ACKNOWLEDGEMENT_ERROR) : openStep('confirm'),
    ),
  };
}
