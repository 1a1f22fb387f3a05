/** Returns the fields of `edited` whose JSON differs from the same field of `saved`. */
export function getChangedFields<Fields extends object>(
  saved: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasChangedFields<Fields extends object>(
  saved: NoInfer<Fields>,
  edited: Fields,
): boolean {
  return Object.keys(getChangedFields(saved, edited)).length > 0;
}
