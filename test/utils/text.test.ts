import { formatCount, formatList, joinDetails } from '../../utils/text';

it.each([
  [0, '0 jobs'],
  [1, '1 job'],
  [1200, '1,200 jobs'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'job')).toBe(expectedText);
});

it.each([
  [['width'], 'width'],
  [['width', 'height'], 'width and height'],
  [['width', 'height', 'length'], 'width, height and length'],
])('lists %p as %s', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

it('leaves absent details out of the joined line', () => {
  expect(joinDetails('M. Vega', null, '', false, 'T-410')).toBe('M. Vega · T-410');
});
