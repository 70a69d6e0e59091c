import { formatWeight, parseWeight } from '../../utils/weights';
import cases from '../fixtures/typedWeights.json';

const ERRORS_BY_CAUSE: Record<string, string> = {
  unreadable: 'Enter pounds, like 46,000.',
  period_separator: 'Use a comma for thousands, like 46,000.',
  metric: 'Use pounds, not metric.',
};

describe('parseWeight', () => {
  it.each(cases.valid)('reads $text as $pounds lb', ({ text, pounds }) => {
    expect(parseWeight(text)).toEqual({ value: pounds });
  });

  it.each(cases.invalid)('refuses $text as $cause', ({ text, cause }) => {
    expect(parseWeight(text)).toEqual({ error: ERRORS_BY_CAUSE[cause] });
  });
});

describe('formatWeight', () => {
  it('groups thousands', () => {
    expect(formatWeight(120000)).toBe('120,000 lb');
  });
});
