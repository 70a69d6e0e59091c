import type { AssetResponse } from '../../services/api/generated';
import {
  getPresetAvailability,
  getUnitAvailability,
  listUnitChoices,
  matchesUnitNumber,
} from '../../utils/unitAvailability';
import { buildAssignment, buildFloat, buildPreset, buildTruck } from '../support/assets';

const releasableTruck = buildTruck({
  status: 'in_use',
  currentAssignment: buildAssignment({ canRelease: true }),
});

it.each<[string, Partial<AssetResponse>]>([
  ['Retired', { status: 'retired' }],
  ['Out of service', { ...releasableTruck, isOutOfService: true }],
  ['On another job', { status: 'in_use' }],
  ['On #1046 until it is signed', { status: 'in_use', currentAssignment: buildAssignment() }],
])('refuses a unit with the reason "%s"', (note, overrides) => {
  expect(getUnitAvailability(buildTruck(overrides))).toEqual({ isSelectable: false, note });
});

it('offers a unit from the driver’s own signed job', () => {
  expect(getUnitAvailability(releasableTruck)).toEqual({
    isSelectable: true,
    note: 'On #1046 · Release and use',
  });
});

it('disables a preset and names its unavailable unit', () => {
  const units = [releasableTruck, buildFloat({ status: 'retired' })];

  expect(getPresetAvailability(buildPreset(), units)).toEqual({
    isSelectable: false,
    note: 'F-22 is retired',
  });
});

it('lists the last load’s truck, then free trucks, then unavailable ones', () => {
  const takenTruck = buildTruck({ id: 'taken', status: 'in_use' });
  const freeTruck = buildTruck({ id: 'free' });

  const choices = listUnitChoices([takenTruck, freeTruck, releasableTruck], 'truck');

  expect(choices).toEqual([releasableTruck, freeTruck, takenTruck]);
});

it('offers neither retired trucks nor floats as trucks', () => {
  expect(listUnitChoices([buildTruck({ status: 'retired' }), buildFloat()], 'truck')).toEqual([]);
});

it('finds a unit number typed without its hyphen', () => {
  expect(matchesUnitNumber(buildTruck(), 't410 ')).toBe(true);
});
