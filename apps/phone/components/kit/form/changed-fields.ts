/** The body of a PATCH: only what differs from the record as it was when the form opened. */
export function changedFields<Values extends object>(
  before: { [Name in keyof Values]?: unknown },
  after: Values,
): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const name in after) {
    if (JSON.stringify(after[name]) !== JSON.stringify(before[name])) changed[name] = after[name];
  }
  return changed;
}
