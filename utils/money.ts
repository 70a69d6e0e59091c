import { formatInteger, splitDecimalDigits } from './numbers';
import type { ParseResult } from './parseResult';
import { collapseWhitespace } from './text';

/** Parses `$2,400` into the API's decimal string, "2400.00", with no floating-point step. */
export function parseMoney(text: string): ParseResult<string> {
  const digits = splitDecimalDigits(collapseWhitespace(text).replace(/^\$ ?| ?(\$|usd)$/gi, ''));
  if (!digits) {
    return { error: 'Enter dollars, like $2,400.' };
  }
  if (digits.fractionDigits.length > 2) {
    return { error: 'Use two digits for cents and a comma for thousands.' };
  }
  return { value: `${digits.integerDigits}.${digits.fractionDigits.padEnd(2, '0')}` };
}

/** "2400.00" becomes "$2,400" and "2400.50" becomes "$2,400.50". */
export function formatMoney(amount: string): string {
  const [dollars, fractionDigits = ''] = amount.split('.');
  const cents = Number(fractionDigits) === 0 ? '' : `.${fractionDigits.padEnd(2, '0')}`;
  return `$${formatInteger(Number(dollars))}${cents}`;
}

/** "2860.45" becomes "$2,860", for summary figures. */
export function formatWholeDollars(amount: string): string {
  return `$${formatInteger(Number(amount))}`;
}
