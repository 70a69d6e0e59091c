import { computeCoverage, describeCoverageGap } from '../../utils/permitCoverage';
import cases from '../fixtures/permitCoverage.json';

it.each(cases)('$name', ({ permit, blanket, expected, ...trip }) => {
  expect(computeCoverage(trip, permit, blanket)).toEqual(expected);
});

it('names the permit limit that is passed and by how much', () => {
  const text = describeCoverageGap({
    coverage: 'limit_exceeded',
    exceededLimits: [{ dimension: 'width', value: 13, limit: 12, excess: 1 }],
  });

  expect(text).toBe('The load is 1′ 0″ over the permit’s 12′ 0″ width limit.');
});
