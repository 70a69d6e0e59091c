import { formatDimension, parseDimension } from '../../utils/dimensions';
import cases from '../fixtures/typedDimensions.json';

const ERRORS_BY_CAUSE: Record<string, string> = {
  unreadable: 'Enter feet and inches, like 13′ 6″.',
  inches_out_of_range: 'Inches must be under 12.',
  comma: 'Leave out the comma: 13′ 6″ or 13.5.',
  metric: 'Use feet and inches, not metric.',
};

describe('parseDimension', () => {
  it.each(cases.valid)('reads $text as $feet ft', ({ text, feet }) => {
    expect(parseDimension(text)).toEqual({ value: feet });
  });

  it.each(cases.invalid)('refuses $text as $cause', ({ text, cause }) => {
    expect(parseDimension(text)).toEqual({ error: ERRORS_BY_CAUSE[cause] });
  });

  it('reads its own echo as the same value', () => {
    const expectedValues = cases.valid.map(({ feet }) => feet);

    const values = expectedValues.map((feet) => parseDimension(formatDimension(feet)).value);

    expect(values).toEqual(expectedValues);
  });
});

describe('formatDimension', () => {
  it.each([
    [13.5, '13′ 6″'],
    [64, '64′ 0″'],
    [8.58, '8′ 7″'],
    [13.999, '14′ 0″'],
    [13.6, '13′ 7.2″'],
  ])('shows %p ft as %s', (feet, expectedText) => {
    expect(formatDimension(feet)).toBe(expectedText);
  });
});
