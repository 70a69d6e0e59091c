import { formatInteger, splitDecimalDigits } from './numbers';
import type { ParseResult } from './parseResult';
import { collapseWhitespace } from './text';

const WEIGHT_PATTERN = /^([\d,. ]+?) ?(k|ton|tons)? ?(?:lbs?\.?|pounds?|#)?$/;
const METRIC_PATTERN = /\d ?(kgs?|kilos?|kilograms?|tonnes?)$/;
const POUNDS_PER_UNIT: Record<string, number> = { k: 1000, ton: 2000, tons: 2000 };

/** Parses `46,000 lb`, `46000#`, `46k` or `23 tons` (short tons) into whole pounds. */
export function parseWeight(text: string): ParseResult<number> {
  const normalizedText = collapseWhitespace(text).toLowerCase();
  if (METRIC_PATTERN.test(normalizedText)) {
    return { error: 'Use pounds, not metric.' };
  }

  const [, numberText = '', unit = ''] = WEIGHT_PATTERN.exec(normalizedText) ?? [];
  const digits = splitDecimalDigits(numberText);
  if (!digits) {
    return { error: 'Enter pounds, like 46,000.' };
  }
  // "46.000" is 46 lb or 46,000 lb, depending on the writer's convention.
  if (unit === '' && digits.integerDigits.length <= 3 && digits.fractionDigits.length === 3) {
    return { error: 'Use a comma for thousands, like 46,000.' };
  }

  const amount = Number(`${digits.integerDigits}.${digits.fractionDigits}`);
  return { value: Math.round(amount * (POUNDS_PER_UNIT[unit] ?? 1)) };
}

/** 46000 becomes "46,000 lb". */
export function formatWeight(pounds: number): string {
  return `${formatInteger(pounds)} lb`;
}
