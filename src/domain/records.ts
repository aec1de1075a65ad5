interface Identified {
  id: string;
}

export function findById<T extends Identified>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

export function getById<T extends Identified>(records: readonly T[], id: string): T {
  const record = findById(records, id);
  if (!record) throw new RangeError(`No record has id ${id}`);
  return record;
}

export function updateById<T extends Identified>(
  records: readonly T[],
  id: string,
  changes: Partial<T>,
): T[] {
  const updatedRecord = { ...getById(records, id), ...changes };
  return records.map((record) => (record.id === id ? updatedRecord : record));
}

export function removeById<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

/** Groups `items` by key. Keys and items keep the order of their first occurrence. */
export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Removes `value` from `values` if present, else appends it. */
export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
