import type { ParseResult } from './parseResult';
import { collapseWhitespace } from './text';

export const INCHES_PER_FOOT = 12;
const TENTHS_PER_INCH = 10;
const TENTHS_PER_FOOT = INCHES_PER_FOOT * TENTHS_PER_INCH;

const FEET_PATTERN = /^(\d+\.?\d*|\.\d+) ?'?$/;
const INCHES_PATTERN = /^(\d+\.?\d*|\.\d+) ?"$/;
const FEET_AND_INCHES_PATTERN = /^(\d+)(?: ?'[ ,-]*| ?- ?| )(\d+\.?\d*) ?"?$/;
const METRIC_PATTERN = /\d ?(mm|cm|m|meters?|metres?)$/;

/** Rewrites every spelling of feet as ' and of inches as ". */
function normalizeUnits(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .replace(/[–—]/g, '-')
    .replace(/[′‘’`´]|feet|foot|ft\.?/g, "'")
    .replace(/[″“”]|''|inches|inch|in\.?/g, '"');
}

/** A tenth of an inch is the resolution at which dimensions are shown and sent. */
function convertToInchTenths(feet: number): number {
  return Math.round(feet * TENTHS_PER_FOOT);
}

/** Rounds so that the value sent is the value that `formatDimension` echoes. */
function roundDimension(feet: number): number {
  return Number((convertToInchTenths(feet) / TENTHS_PER_FOOT).toFixed(4));
}

/** Parses `13'6"`, `13-6`, `13 6`, `13.5`, `13 ft 6 in` or `162 in` into decimal feet. */
export function parseDimension(text: string): ParseResult<number> {
  const normalizedText = normalizeUnits(text);

  const feetMatch = FEET_PATTERN.exec(normalizedText);
  if (feetMatch) {
    return { value: roundDimension(Number(feetMatch[1])) };
  }
  const inchesMatch = INCHES_PATTERN.exec(normalizedText);
  if (inchesMatch) {
    return { value: roundDimension(Number(inchesMatch[1]) / INCHES_PER_FOOT) };
  }
  const combinedMatch = FEET_AND_INCHES_PATTERN.exec(normalizedText);
  if (combinedMatch) {
    const inches = Number(combinedMatch[2]);
    return inches < INCHES_PER_FOOT
      ? { value: roundDimension(Number(combinedMatch[1]) + inches / INCHES_PER_FOOT) }
      : { error: 'Inches must be under 12.' };
  }

  if (METRIC_PATTERN.test(normalizedText)) {
    return { error: 'Use feet and inches, not metric.' };
  }
  if (/\d, ?\d/.test(normalizedText)) {
    return { error: 'Leave out the comma: 13′ 6″ or 13.5.' };
  }
  return { error: 'Enter feet and inches, like 13′ 6″.' };
}

/** 13.5 becomes "13′ 6″". */
export function formatDimension(feet: number): string {
  const inchTenths = convertToInchTenths(feet);
  const wholeFeet = Math.floor(inchTenths / TENTHS_PER_FOOT);
  const inches = (inchTenths % TENTHS_PER_FOOT) / TENTHS_PER_INCH;
  return `${wholeFeet}′ ${inches}″`;
}
