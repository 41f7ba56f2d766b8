import type { Thresholds } from '@telehf/domain/vitals/thresholds';
import { vitalFields } from '@telehf/domain/vitals/values';

import type { HighValue, QueueItem } from '@/lib/sync/item';
import type { HistoryEntry } from '@/lib/vitals/history';

import { findHighValues } from './high-values';

const JUDGED_FIELDS = ['weight_kg', 'systolic', 'spo2'] as const;

export type Subject =
  | { kind: 'value'; key: string; at: number; entry: HistoryEntry; field: HighValue['field'] }
  /** The server found something in an entry, and this device cannot tell what. */
  | { kind: 'entry'; key: string; at: number }
  | { kind: 'answers'; key: string; at: number; title: string };

export interface Advice {
  /** `confirmed` only if the care team knows of every subject. */
  status: NonNullable<QueueItem['advice']>;
  /** Newest first. */
  subjects: Subject[];
  /** The queue items that it comes from, in their order. */
  items: QueueItem[];
}

export interface Known {
  queue: readonly QueueItem[];
  history: readonly HistoryEntry[];
  /** False if the server's entries are not on this device, so that a missing entry says nothing. */
  isHistoryWhole: boolean;
  limits: Thresholds;
}

function isDeleted(id: string, { queue, history, isHistoryWhole }: Known): boolean {
  if (history.some((entry) => entry.id === id)) return false;
  return (
    isHistoryWhole || queue.some((item) => item.record_id === id && item.op === 'delete' && item.state !== 'refused')
  );
}

function timeOf({ payload, acted_at, clock_shift }: QueueItem): number {
  return Date.parse(typeof payload.measured_at === 'string' ? payload.measured_at : acted_at) + clock_shift;
}

/** Judges every value of an entry, changed or not. */
function judge(entry: HistoryEntry, { history, limits }: Known): HighValue[] {
  return findHighValues(
    entry,
    history.filter(({ id }) => id !== entry.id),
    limits,
  );
}

/** What was found stands while nothing that it rests on has changed, whatever has become of the limits and times. */
function isStillHigh({ field, value, baseline }: HighValue, entry: HistoryEntry, known: Known): boolean {
  const isBaselineChanged =
    baseline &&
    (isDeleted(baseline.entry_id, known) ||
      known.history.some(({ id, weight_kg }) => id === baseline.entry_id && weight_kg !== baseline.weight_kg));
  if (entry[field] === value && !isBaselineChanged) return true;
  return judge(entry, known).some((found) => found.entry_id === entry.id && found.field === field);
}

/** The item's entry, with the values that the item gave it. */
function entryAsSaved(item: QueueItem, known: Known): HistoryEntry | undefined {
  const current = known.history.find(({ id }) => id === item.record_id);
  const values = vitalFields.safeParse({ ...current, ...item.payload }).data;
  return values && { id: item.record_id, measuredAt: timeOf(item), delivery: 'sent', ...current, ...values };
}

function readingSubjects(item: QueueItem, known: Known): Subject[] {
  const { record_id: id } = item;
  const saved = entryAsSaved(item, known);
  if (!saved || isDeleted(id, known)) return [];

  // A refused edit is not in the history, but is what the patient says they measured.
  const isLastWord = item.state === 'refused' && known.queue.findLast(({ record_id }) => record_id === id) === item;
  const own = isLastWord ? saved : (known.history.find((entry) => entry.id === id) ?? saved);

  // The item has no finding of its own if only the server found one, or if an earlier release wrote it.
  const found = item.high_values?.length ? item.high_values : judge(saved, known);
  if (found.length === 0)
    return JUDGED_FIELDS.every((field) => own[field] === saved[field])
      ? [{ kind: 'entry', key: id, at: own.measuredAt }]
      : [];

  return found.flatMap((high): Subject[] => {
    const entry = high.entry_id === id ? own : known.history.find((other) => other.id === high.entry_id);
    if (!entry || !isStillHigh(high, entry, known)) return [];
    return [{ kind: 'value', key: `${entry.id} ${high.field}`, at: entry.measuredAt, entry, field: high.field }];
  });
}

function subjectsOf(item: QueueItem, known: Known): Subject[] {
  if (!item.advice) return [];
  if (item.table === 'vitals') return readingSubjects(item, known);
  return [{ kind: 'answers', key: item.record_id, at: timeOf(item), title: String(item.payload.title) }];
}

/** What the patient is to be told: the findings in the queue whose values have been neither corrected nor deleted. */
export function deriveAdvice(known: Known): Advice | undefined {
  const standing = known.queue.flatMap((item) => subjectsOf(item, known).map((subject) => ({ subject, item })));
  if (standing.length === 0) return undefined;
  // Whether the care team knows of a value is told by the last item that speaks of it.
  const latest = [...new Map(standing.map((finding) => [finding.subject.key, finding])).values()];
  return {
    status: latest.some(({ item }) => item.advice === 'unconfirmed') ? 'unconfirmed' : 'confirmed',
    subjects: latest.map(({ subject }) => subject).sort((a, b) => b.at - a.at),
    items: [...new Set(standing.map(({ item }) => item))],
  };
}

/**
 * What to store on a delivered item, given a history and limits that the server sent after taking it. Advice that has
 * ended is put away for good, or a later change of limits could bring it back. What only the server found is noted.
 */
export function settleAdvice(item: QueueItem, known: Known): Partial<QueueItem> | undefined {
  if (!item.advice || item.table !== 'vitals') return undefined;
  const noted = item.high_values ?? [];
  const saved = (item.op === 'insert' || noted.length === 0) && entryAsSaved(item, known);
  const news = (saved ? judge(saved, known) : []).filter(
    (found) => !noted.some(({ entry_id, field }) => entry_id === found.entry_id && field === found.field),
  );
  const high_values = [...noted, ...news.filter(({ entry_id }) => noted.length === 0 || entry_id === item.record_id)];
  if (readingSubjects({ ...item, high_values }, known).length === 0) return { advice: null };
  return high_values.length > noted.length ? { high_values } : undefined;
}
