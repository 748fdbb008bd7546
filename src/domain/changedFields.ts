/** Compares JSON values. PostgreSQL returns an object's keys in an order of its own. */
function isEqual(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  const entries = Object.entries(first);
  return (
    entries.length === Object.keys(second).length &&
    entries.every(([key, value]) => isEqual(value, second[key as keyof typeof second]))
  );
}

/** Returns the fields of `next` whose value differs in `previous`. */
export function getChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> {
  const entries = Object.entries(next).filter(
    ([name, value]) => !isEqual(value, previous[name as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
