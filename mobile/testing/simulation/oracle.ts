// Judges a run by what truly happened. It is written from the specification's words, and imports nothing.

const TWO_MINUTES = 120_000;
const THREE_DAYS = 259_200_000;

export interface Values {
  weight_kg: number;
  systolic: number;
  diastolic: number;
  pulse: number;
  spo2: number | null;
  wellbeing: number;
}

/** A reading, an edit or a deletion that the phone saved. All times are true ones. */
export interface Act {
  /** The id by which requests name it. */
  id: string;
  entryId: string;
  /** Null for a deletion. */
  values: Values | null;
  measuredAt: number;
  savedAt: number;
  lastContactAt: number;
  /** The requests that brought it to the server, of those that left before the phone knew it to be sent. */
  journeys: { leftAt: number; arrivedAt: number; wasNews: boolean }[];
  knownSentAt?: number;
}

export interface Truth {
  acts: Act[];
  /** From each of these moments on, the phone's clock was ahead by so much. */
  clockSettings: { at: number; error: number }[];
}

export interface Result {
  entries: { id: string; values: Values; isDeleted: boolean; earliest: number; latest: number }[];
  /** Each as "entry kind value". */
  triggers: string[];
  unsentIds: string[];
}

export interface Judgement {
  faults: string[];
  group: 'right clock' | 'right clock, request held up' | 'wrong clock' | 'wrong clock without a trace';
  trueTriggers: number;
  missedTriggers: number;
  extraTriggers: number;
  /** Alerts that have only extra triggers. */
  extraAlerts: number;
}

const errorAt = ({ clockSettings }: Truth, time: number): number =>
  clockSettings.findLast(({ at }) => at <= time)?.error ?? 0;

/** To the server, a request that was on its way for over two minutes looks like a clock that was set back. */
const wasHeldUp = ({ journeys }: Act): boolean =>
  journeys.some(({ leftAt, arrivedAt, wasNews }) => wasNews && arrivedAt - leftAt > TWO_MINUTES);

/** The clock changed before the act and was back when the act arrived, and all times saved meanwhile look possible. */
function leftNoTrace(truth: Truth, act: Act): boolean {
  const knownError = errorAt(truth, act.lastContactAt);
  const seemingTime = (time: number): number => time + errorAt(truth, time) - knownError;
  if (seemingTime(act.savedAt) === act.savedAt) return false;
  return act.journeys.some(({ leftAt, arrivedAt }) => {
    const saved = truth.acts.filter((other) => other.lastContactAt === act.lastContactAt && other.savedAt <= leftAt);
    const times = [act.lastContactAt, ...saved.map(({ savedAt }) => seemingTime(savedAt)), arrivedAt];
    const runForwards = times.every((time, index) => time >= (times[index - 1] ?? time) - TWO_MINUTES);
    return runForwards && Math.abs(seemingTime(leftAt) - arrivedAt) <= TWO_MINUTES;
  });
}

function triggersOf(acts: readonly Act[]): Set<string> {
  const found = acts.flatMap(({ entryId, values, measuredAt }) => {
    if (!values) return [];
    const { weight_kg, systolic, pulse, spo2 } = values;
    const hasGained = acts
      .filter((other) => other.entryId !== entryId)
      .filter((other) => other.measuredAt <= measuredAt && other.measuredAt >= measuredAt - THREE_DAYS)
      .some((other) => other.values && weight_kg - other.values.weight_kg > 1.95);
    return [
      hasGained && `weight_gain ${weight_kg}`,
      systolic < 90 && `bp_low ${systolic}`,
      systolic > 160 && `bp_high ${systolic}`,
      (pulse < 50 || pulse > 110) && `pulse ${pulse}`,
      spo2 !== null && spo2 < 90 && `spo2 ${spo2}`,
    ].flatMap((trigger) => (trigger ? `${entryId} ${trigger}` : []));
  });
  return new Set(found);
}

function timeFault(truth: Truth, reading: Act, { earliest, latest }: Result['entries'][number]): string | false {
  const { measuredAt, lastContactAt, knownSentAt = Infinity } = reading;
  if (measuredAt < earliest || measuredAt > latest) return !leftNoTrace(truth, reading) && 'misdated';
  const wasClockSet = truth.clockSettings.some(({ at }) => at > lastContactAt && at <= knownSentAt);
  return earliest < latest && !wasClockSet && !wasHeldUp(reading) && 'doubted without a cause';
}

function entryFault(truth: Truth, reading: Act, last: Act | undefined, { entries }: Result): string | false {
  const [entry, ...copies] = entries.filter(({ id }) => id === reading.id);
  if (!entry || !last) return 'lost';
  if (copies.length > 0) return 'doubled';
  const isAsLeft = Object.entries(last.values ?? {}).every(
    ([name, value]) => entry.values[name as keyof Values] === value,
  );
  return isAsLeft && entry.isDeleted === !last.values ? timeFault(truth, reading, entry) : 'last change lost';
}

function groupOf(truth: Truth): Judgement['group'] {
  if (truth.acts.some((act) => leftNoTrace(truth, act))) return 'wrong clock without a trace';
  if (truth.clockSettings.some(({ error }) => error !== 0)) return 'wrong clock';
  return truth.acts.some((act) => act.id === act.entryId && wasHeldUp(act))
    ? 'right clock, request held up'
    : 'right clock';
}

/** Even in a run with a clock that left no trace, only the entries that it touched are excused. */
export function judge(truth: Truth, result: Result): Judgement {
  const untraceable = new Set(truth.acts.filter((act) => leftNoTrace(truth, act)).map((act) => act.entryId));
  const readings = truth.acts.filter((act) => act.id === act.entryId);
  const unsent = truth.acts.filter((act) => result.unsentIds.includes(act.id));
  const lastActs = new Map(truth.acts.filter((act) => !unsent.includes(act)).map((act) => [act.entryId, act]));

  const raised = new Set(result.triggers);
  const missing = (due: Set<string>): string[] => [...due].filter((trigger) => !raised.has(trigger));
  const due = triggersOf([...lastActs.values()]);
  const traceable = triggersOf([...lastActs.values()].filter((act) => !untraceable.has(act.entryId)));
  // A value that was later corrected or deleted has rightly alerted.
  const justified = triggersOf(truth.acts);
  const extra = [...raised].filter((trigger) => !justified.has(trigger));
  const isGain = (trigger: string): boolean => trigger.includes(' weight_gain ');
  const mayHaveExtraGains = truth.clockSettings.length > 1 || readings.some(wasHeldUp);

  const faults = [
    ...readings.flatMap((reading) => {
      const fault = entryFault(truth, reading, lastActs.get(reading.id), result);
      return fault ? `${fault}: ${reading.id}` : [];
    }),
    ...result.entries.filter(({ id }) => !lastActs.has(id)).map(({ id }) => `never saved: ${id}`),
    ...unsent.filter((act) => !untraceable.has(act.entryId)).map(({ id }) => `not sent: ${id}`),
    ...missing(traceable).map((trigger) => `missed: ${trigger}`),
    ...extra.filter((trigger) => !(mayHaveExtraGains && isGain(trigger))).map((trigger) => `extra: ${trigger}`),
  ];
  return {
    faults,
    group: groupOf(truth),
    trueTriggers: due.size,
    missedTriggers: missing(due).length,
    extraTriggers: extra.length,
    extraAlerts: Number(extra.length > 0 && extra.length === [...raised].filter(isGain).length),
  };
}
