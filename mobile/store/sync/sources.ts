import { createSelector } from '@reduxjs/toolkit';
import type { HeldRecord, HeldRecords, Kind } from '@telehf/domain/pull/schemas';

/** A view of the records that the device holds. Undefined until they have been pulled once. */
export type Source<Data> = (records: HeldRecords) => Data | undefined;

/** One kind's records, in no order that can be relied on. */
export function sourceOf<Name extends Kind>(kind: Name): Source<HeldRecord<Name>[]> {
  return (records) => records[kind];
}

export const todaySource: Source<HeldRecord<'today'>> = ({ today }) => today?.[0];

/** Entries that have aged stay on the device for some weeks more, but no longer hear of changes. */
export const vitalsSource = createSelector(
  [sourceOf('vitals'), (records: HeldRecords) => todaySource(records)?.vitals_since],
  (held, since) => (held && since ? { since, entries: held.filter((entry) => entry.measured_at >= since) } : undefined),
);

export const questionnairesSource = createSelector(
  [sourceOf('questionnaire_dues'), sourceOf('questionnaire_history'), sourceOf('questionnaires')],
  (dues, history, questionnaires) => dues && history && questionnaires && { dues, history, questionnaires },
);

export const remindersSource = createSelector(
  [sourceOf('reminders')],
  (reminders) => reminders && [...reminders].sort((a, b) => (a.id < b.id ? -1 : 1)),
);

/** The patient's next visits and those that ended last, by their start. */
export const visitsSource = createSelector(
  [sourceOf('visits')],
  (visits) => visits && [...visits].sort((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at)),
);

export const articlesSource = sourceOf('articles');
