import { estimateRig } from '../../utils/rigEstimate';
import { buildFloat, buildTruck } from '../support/assets';

const LOAD = { loadLengthFt: 30, loadWidthFt: 8, loadHeightFt: 8.5, loadWeightLb: 42_000 };

it('combines the truck, the trailer and the load on its deck', () => {
  expect(estimateRig(buildTruck(), buildFloat(), LOAD)).toEqual({
    lengthFt: 64,
    widthFt: 8.5,
    heightFt: 13.5,
    weightLb: 75_200,
    axles: 6,
  });
});

it('uses the length and width of a load that overhangs the trailer', () => {
  const estimate = estimateRig(buildTruck(), buildFloat(), {
    ...LOAD,
    loadLengthFt: 60,
    loadWidthFt: 12,
  });

  expect(estimate).toMatchObject({ lengthFt: 76, widthFt: 12 });
});

it('uses the height of the truck over a low load', () => {
  expect(estimateRig(buildTruck(), buildFloat(), { ...LOAD, loadHeightFt: 2 }).heightFt).toBe(12);
});

it('takes the greater of truck and load with no trailer', () => {
  expect(estimateRig(buildTruck(), null, LOAD)).toEqual({
    lengthFt: 30,
    widthFt: 8.5,
    heightFt: 12,
    weightLb: 61_400,
    axles: 3,
  });
});
