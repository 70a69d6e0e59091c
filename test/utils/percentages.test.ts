import { formatPercentage } from '../../utils/percentages';

test.each([
  [0, '0%'],
  [0.001, '1%'],
  [0.956, '96%'],
  [0.999, '99%'],
  [1, '100%'],
])('%d reads %s', (ratio, expectedText) => {
  expect(formatPercentage(ratio)).toBe(expectedText);
});
