export interface RecordChange<Held> {
  replaces: 'all' | readonly string[];
  records: readonly Held[];
}

export function isAmong(record: object, ids: readonly unknown[]): boolean {
  return 'id' in record && ids.includes(record.id);
}

/** The one merge rule, for every kind of record. Applying a change twice does no harm. The order means nothing. */
export function merge<Held extends object>(
  held: readonly Held[] = [],
  { replaces, records }: RecordChange<Held>,
): Held[] {
  return [...(replaces === 'all' ? [] : held.filter((record) => !isAmong(record, replaces))), ...records];
}
