import type {
  AssetAssignmentResponse,
  AssetResponse,
  PresetResponse,
} from '../services/api/generated';

/** A unit as a driver sees it: `currentAssignment` is set only when the job is their own. */
export type DriverUnit = Omit<AssetResponse, 'currentAssignment'> & {
  currentAssignment: Pick<AssetAssignmentResponse, 'ticketNumber' | 'canRelease'> | null;
};

export type UnitKind = 'truck' | 'trailer';

export interface Availability {
  isSelectable: boolean;
  /** Why it cannot be chosen, or what choosing it does to another job. */
  note: string | null;
}

/** Returns a phrase that completes "T-410 is …", or null when the driver can take the unit. */
function findUnitProblem(unit: DriverUnit): string | null {
  const assignment = unit.currentAssignment;
  if (unit.status === 'retired') {
    return 'retired';
  }
  if (unit.isOutOfService) {
    return 'out of service';
  }
  if (unit.status === 'available' || assignment?.canRelease) {
    return null;
  }
  return assignment ? `on #${assignment.ticketNumber} until it is signed` : 'on another job';
}

export function getUnitAvailability(unit: DriverUnit): Availability {
  const problem = findUnitProblem(unit);
  if (problem) {
    return { isSelectable: false, note: problem.charAt(0).toUpperCase() + problem.slice(1) };
  }
  const ticketNumber = unit.currentAssignment?.ticketNumber;
  return {
    isSelectable: true,
    note: ticketNumber ? `On #${ticketNumber} · Release and use` : null,
  };
}

/** "T-410 is out of service", or null when the driver can take the unit. */
function describeUnitProblem(unit: DriverUnit): string | null {
  const problem = findUnitProblem(unit);
  return problem && `${unit.unitNumber} is ${problem}`;
}

export function getPresetAvailability(
  preset: PresetResponse,
  units: readonly DriverUnit[],
): Availability {
  const presetUnits = units.filter(({ id }) => id === preset.truckId || id === preset.trailerId);
  const problem = presetUnits.map(describeUnitProblem).find(Boolean);
  const releaseNote = presetUnits.map((unit) => getUnitAvailability(unit).note).find(Boolean);
  return { isSelectable: !problem, note: problem ?? releaseNote ?? null };
}

/** Leaves out retired units. The "trailer" kind includes floats. */
export function filterUnitsByKind(units: readonly DriverUnit[], kind: UnitKind): DriverUnit[] {
  return units.filter(
    ({ status, type }) => status !== 'retired' && (type === 'truck') === (kind === 'truck'),
  );
}

/** Lists `firstUnitId`, the units still hooked up from the last load, free ones, then the rest. */
export function listUnitChoices(
  units: readonly DriverUnit[],
  kind: UnitKind,
  firstUnitId?: string | null,
): DriverUnit[] {
  function getRank(unit: DriverUnit): number {
    if (unit.id === firstUnitId) {
      return 0;
    }
    if (findUnitProblem(unit)) {
      return 3;
    }
    return unit.currentAssignment ? 1 : 2;
  }
  return filterUnitsByKind(units, kind).sort((first, second) => getRank(first) - getRank(second));
}

/** Ignores case, spaces and punctuation, so that "t410" finds T-410. */
export function matchesUnitNumber({ unitNumber }: DriverUnit, searchText: string): boolean {
  const normalizeText = (text: string): string => text.toLowerCase().replace(/[\s#.-]/g, '');
  return normalizeText(unitNumber).includes(normalizeText(searchText));
}
