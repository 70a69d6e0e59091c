/** The outcome of parsing typed text. `error` is a sentence to show beside the field. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Returns the value of a result whose text has already passed validation. */
export function getParsedValue<Value>(result: ParseResult<Value>): Value {
  if (result.error !== undefined) {
    throw new Error(`Expected a parsed value; received error="${result.error}"`);
  }
  return result.value;
}
