const GROUPED_DECIMAL_PATTERN = /^(\d{1,3}(?:[, ]\d{3})+|\d+)(?:\.(\d*))?$/;

export interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

/** Splits "46,000.5" into its digits. Returns null for any other text or a misplaced separator. */
export function splitDecimalDigits(text: string): DecimalDigits | null {
  const [, integerPart, fractionDigits = ''] = GROUPED_DECIMAL_PATTERN.exec(text) ?? [];
  if (integerPart === undefined) {
    return null;
  }
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  return { integerDigits, fractionDigits };
}

/** Rounds `value` and groups its thousands: "46,000". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}
