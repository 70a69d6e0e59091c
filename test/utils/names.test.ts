import { formatShortName, formatInitials } from '../../utils/names';

const CASES = [
  { fullName: 'Marisol Vega', shortName: 'M. Vega', initials: 'MV' },
  { fullName: '  Dale   Ray Whitaker ', shortName: 'D. Whitaker', initials: 'DW' },
  { fullName: 'Roy Dunlap, Jr.', shortName: 'R. Dunlap', initials: 'RD' },
  { fullName: 'ángel de la Cruz', shortName: 'Á. de la Cruz', initials: 'ÁD' },
  { fullName: 'Tiny', shortName: 'Tiny', initials: 'T' },
];

it.each(CASES)('shortens $fullName to $shortName', ({ fullName, shortName }) => {
  expect(formatShortName(fullName)).toBe(shortName);
});

it.each(CASES)('gives $fullName the initials $initials', ({ fullName, initials }) => {
  expect(formatInitials(fullName)).toBe(initials);
});
