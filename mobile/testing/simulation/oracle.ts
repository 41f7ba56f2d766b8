// Judges a run by what truly happened. It is written from the specification's words, and imports nothing.

const TWO_MINUTES = 120_000;
const THREE_DAYS = 259_200_000;

export interface Values {
  weight_kg: number | null;
  systolic: number | null;
  diastolic: number | null;
  pulse: number | null;
  spo2: number | null;
  wellbeing: number;
}

/** A reading, an edit or a deletion that a phone saved, or an entry by staff. All times are true ones. */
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
  /** The server refused it, and the patient gave it up. */
  wasDiscarded?: boolean;
}

export interface Device {
  acts: Act[];
  /** From each of these moments on, the phone's clock was ahead by so much. */
  clockSettings: { at: number; error: number }[];
}

export interface Truth {
  /** The patient's phones, and the staff's desk. */
  devices: Device[];
  /** Each time that staff struck an entry, or undid that. A restore can take either back. */
  strikes: { entryId: string; isStruck: boolean; isLost?: boolean }[];
}

interface Entry {
  id: string;
  values: Values;
  isStruck: boolean;
  measuredAt: number;
}

type StoredEntry = Entry & { isDeleted: boolean; earliest: number; latest: number };

export interface Result {
  entries: StoredEntry[];
  /** Each phone's history. */
  shown: Entry[][];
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

const errorAt = ({ clockSettings }: Device, time: number): number =>
  clockSettings.findLast(({ at }) => at <= time)?.error ?? 0;

/** To the server, a request that was on its way for over two minutes looks like a clock that was set back. */
const wasHeldUp = ({ journeys }: Act): boolean =>
  journeys.some(({ leftAt, arrivedAt, wasNews }) => wasNews && arrivedAt - leftAt > TWO_MINUTES);

/** The clock changed before the act and was back when the act arrived, and all times saved meanwhile look possible. */
function leftNoTrace(device: Device, act: Act): boolean {
  const knownError = errorAt(device, act.lastContactAt);
  const seemingTime = (time: number): number => time + errorAt(device, time) - knownError;
  if (seemingTime(act.savedAt) === act.savedAt) return false;
  return act.journeys.some(({ leftAt, arrivedAt }) => {
    const saved = device.acts.filter((other) => other.lastContactAt === act.lastContactAt && other.savedAt <= leftAt);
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
      .some((other) => weight_kg && other.values?.weight_kg && weight_kg - other.values.weight_kg > 1.95);
    return [
      hasGained && `weight_gain ${weight_kg}`,
      systolic !== null && systolic < 90 && `bp_low ${systolic}`,
      systolic !== null && systolic > 160 && `bp_high ${systolic}`,
      pulse !== null && (pulse < 50 || pulse > 110) && `pulse ${pulse}`,
      spo2 !== null && spo2 < 90 && `spo2 ${spo2}`,
    ].flatMap((trigger) => (trigger ? `${entryId} ${trigger}` : []));
  });
  return new Set(found);
}

function timeFault(device: Device, reading: Act, { earliest, latest }: StoredEntry): string | false {
  const { measuredAt, lastContactAt, knownSentAt = Infinity } = reading;
  if (measuredAt < earliest || measuredAt > latest) return !leftNoTrace(device, reading) && 'misdated';
  const wasClockSet = device.clockSettings.some(({ at }) => at > lastContactAt && at <= knownSentAt);
  return earliest < latest && !wasClockSet && !wasHeldUp(reading) && 'doubted without a cause';
}

function describe({ id, values, isStruck, measuredAt }: Entry): string {
  const { weight_kg, systolic, diastolic, pulse, spo2, wellbeing } = values;
  return JSON.stringify([id, measuredAt, isStruck, weight_kg, systolic, diastolic, pulse, spo2, wellbeing]);
}

const actsOf = ({ devices }: Truth): Act[] => devices.flatMap(({ acts }) => acts);
const isReading = (act: Act): boolean => act.id === act.entryId;
const hasWrongClock = ({ clockSettings }: Device): boolean => clockSettings.some(({ error }) => error !== 0);
const isStruck = ({ strikes }: Truth, id: string): boolean =>
  strikes.findLast(({ entryId, isLost }) => entryId === id && !isLost)?.isStruck ?? false;

/**
 * The acts that may have the last word on an entry: a deletion, or else the edit made last. Which of two phones' edits
 * that is, only right clocks can tell. An edit that was given up may still arrive, by a request that was held up.
 */
function lastWords(truth: Truth, reading: Act): Act[] {
  const changesBy = ({ acts }: Device): Act[] => acts.filter((act) => act.entryId === reading.id && !isReading(act));
  const changes = truth.devices.flatMap(changesBy);
  const deletion = changes.find((act) => !act.values && !act.wasDiscarded);
  if (deletion) return [deletion];

  const lasts = truth.devices.flatMap((device) => changesBy(device).findLast((act) => !act.wasDiscarded) ?? []);
  const isOrderKnown =
    !truth.devices.some((device) => hasWrongClock(device) && changesBy(device).length > 0) &&
    changes.every(({ journeys }) => journeys.every(({ leftAt, arrivedAt }) => arrivedAt - leftAt <= TWO_MINUTES));
  const winners = isOrderKnown ? lasts.sort((a, b) => a.savedAt - b.savedAt).slice(-1) : lasts;
  return [...(winners.length > 0 ? winners : [reading]), ...changes.filter((act) => act.wasDiscarded)];
}

function lastWordOn(truth: Truth, reading: Act, entry: StoredEntry): Act | undefined {
  return lastWords(truth, reading).find(({ values }) =>
    values ? !entry.isDeleted && describe({ ...entry, values }) === describe(entry) : entry.isDeleted,
  );
}

function entryFault(truth: Truth, device: Device, reading: Act, { entries }: Result): string | false {
  const [entry, ...copies] = entries.filter(({ id }) => id === reading.id);
  if (!entry) return 'lost';
  if (copies.length > 0) return 'doubled';
  if (entry.isStruck !== isStruck(truth, reading.id)) return 'strike lost';
  return lastWordOn(truth, reading, entry) ? timeFault(device, reading, entry) : 'last change lost';
}

/** Only an edit is ever refused with reason: that of an entry which was struck or deleted elsewhere. */
function mayBeRefused(truth: Truth, { entryId, values }: Act): boolean {
  const wasDeleted = actsOf(truth).some((other) => other.entryId === entryId && !other.values);
  return values !== null && (wasDeleted || truth.strikes.some((strike) => strike.entryId === entryId));
}

function screenFaults({ entries, shown }: Result): string[] {
  const listed = (list: Entry[]): string => list.map(describe).sort().join();
  const held = listed(entries.filter((entry) => !entry.isDeleted));
  return shown.flatMap((history, phone) => (listed(history) === held ? [] : `phone ${phone} differs from the server`));
}

function groupOf(truth: Truth, hasUntraceable: boolean): Judgement['group'] {
  if (hasUntraceable) return 'wrong clock without a trace';
  if (truth.devices.some(hasWrongClock)) return 'wrong clock';
  return actsOf(truth).filter(isReading).some(wasHeldUp) ? 'right clock, request held up' : 'right clock';
}

/** Even in a run with a clock that left no trace, only the entries that it touched are excused. */
export function judge(truth: Truth, result: Result): Judgement {
  const { devices } = truth;
  const acts = actsOf(truth);
  const readings = acts.filter(isReading);
  const untraceable = new Set(
    devices.flatMap((device) => device.acts.filter((act) => leftNoTrace(device, act)).map((act) => act.entryId)),
  );
  const counted = readings.flatMap((reading) => {
    const entry = result.entries.find(({ id }) => id === reading.id);
    return (entry && !isStruck(truth, reading.id) && lastWordOn(truth, reading, entry)) || [];
  });

  const raised = new Set(result.triggers);
  const missing = (due: Set<string>): string[] => [...due].filter((trigger) => !raised.has(trigger));
  const due = triggersOf(counted);
  const traceable = triggersOf(counted.filter((act) => !untraceable.has(act.entryId)));
  // A value that was later corrected, deleted or struck has rightly alerted.
  const justified = triggersOf(acts);
  const extra = [...raised].filter((trigger) => !justified.has(trigger));
  const isGain = (trigger: string): boolean => trigger.includes(' weight_gain ');
  const mayHaveExtraGains = devices.some(({ clockSettings }) => clockSettings.length > 1) || readings.some(wasHeldUp);

  const faults = [
    ...devices.flatMap((device) =>
      device.acts.filter(isReading).flatMap((reading) => {
        const fault = entryFault(truth, device, reading, result);
        return fault ? `${fault}: ${reading.id}` : [];
      }),
    ),
    ...result.entries.filter(({ id }) => !readings.some((act) => act.id === id)).map(({ id }) => `never saved: ${id}`),
    ...result.unsentIds.map((id) => `not sent: ${id}`),
    ...acts
      .filter((act) => act.wasDiscarded && !untraceable.has(act.entryId) && !mayBeRefused(truth, act))
      .map(({ id }) => `refused: ${id}`),
    ...missing(traceable).map((trigger) => `missed: ${trigger}`),
    ...extra.filter((trigger) => !(mayHaveExtraGains && isGain(trigger))).map((trigger) => `extra: ${trigger}`),
    ...screenFaults(result),
  ];
  return {
    faults,
    group: groupOf(truth, untraceable.size > 0),
    trueTriggers: due.size,
    missedTriggers: missing(due).length,
    extraTriggers: extra.length,
    extraAlerts: Number(extra.length > 0 && extra.length === [...raised].filter(isGain).length),
  };
}
