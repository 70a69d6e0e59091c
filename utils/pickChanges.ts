/** Returns the entries of `current` that differ from those of `original`. */
export function pickChanges<Values extends object>(
  current: Values,
  original: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in current) {
    if (JSON.stringify(current[key]) !== JSON.stringify(original[key])) {
      changes[key] = current[key];
    }
  }
  return changes;
}
