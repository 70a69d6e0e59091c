import {
  formatRelativePosition,
  getDistanceMiles,
  getEnclosingRegion,
} from '../../utils/coordinates';

const ORIGIN = { lat: 32, lng: -103 };

test('one degree of latitude is 69.1 miles', () => {
  expect(getDistanceMiles(ORIGIN, { lat: 33, lng: -103 })).toBeCloseTo(69.1, 1);
});

test.each([
  [{ lat: 32.0005, lng: -103 }, 'Right here'],
  [{ lat: 32.1, lng: -103 }, '6.9 mi N'],
  [{ lat: 31.5, lng: -103 }, '35 mi S'],
  [{ lat: 32, lng: -103.1 }, '5.9 mi W'],
  [{ lat: 32.025, lng: -102.971 }, '2.4 mi NE'],
  [{ lat: 31.975, lng: -103.029 }, '2.4 mi SW'],
])('%j is "%s"', (target, expectedText) => {
  expect(formatRelativePosition(ORIGIN, target)).toBe(expectedText);
});

test('a region is centered between its positions, with a margin', () => {
  expect(getEnclosingRegion([ORIGIN, { lat: 33, lng: -101 }])).toEqual({
    lat: 32.5,
    lng: -102,
    latSpan: 1.6,
    lngSpan: 3.2,
  });
});

test('the region of one position still has a size', () => {
  expect(getEnclosingRegion([ORIGIN])).toEqual({ ...ORIGIN, latSpan: 0.06, lngSpan: 0.06 });
});
