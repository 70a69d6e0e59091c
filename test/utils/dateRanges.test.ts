import { formatDateRange, getDateRangeError } from '../../utils/dateRanges';

test.each([
  ['2027-01-12', undefined],
  ['2027-01-13', 'The first day must not be after the last day.'],
  ['2001-01-01', 'Choose a range of ten years or less.'],
])('the error of a range from %s to 2027-01-12 is %s', (from, expectedError) => {
  expect(getDateRangeError({ from, to: '2027-01-12' })).toBe(expectedError);
});

test.each([
  ['2026-12-14', 'Dec 14 – Jan 12, 2027'],
  ['2026-01-01', 'Jan 1, 2026 – Jan 12, 2027'],
])('a range from %s to 2027-01-12 reads %s', (from, expectedText) => {
  expect(formatDateRange({ from, to: '2027-01-12' })).toBe(expectedText);
});
