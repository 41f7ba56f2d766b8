import { randomUUID } from 'node:crypto';

import { toInstant } from '@telehf/domain/time';
import { isEditable } from '@telehf/domain/vitals/values';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { readCache } from '@/lib/sync/cache';
import { type Change, isUnsent, parseItem, type QueueItem } from '@/lib/sync/item';
import { QUEUE_KEY_PREFIX } from '@/lib/sync/queue';
import { sendQueue } from '@/lib/sync/sender';
import { type HistoryEntry, overlayChanges } from '@/lib/vitals/history';
import { queuedMeasuredAt, timeProblem } from '@/lib/vitals/measured-time';

import { endSessions, startSession } from '../../../server/src/accounts/sessions';
import type { Programme, TestPatient } from '../../../server/src/testing/programme';
import { SimulatedFault, SimulatedPhone } from '../simulated-phone';
import type { Act, Device } from './oracle';
import type { PhonePlan, PhoneStep } from './plan';

const REQUEST_TAKES = 30;

const actIdOf = ({ op, id, record_id }: QueueItem): string => (op === 'insert' ? record_id : id);

function ignoreSimulatedFault(error: unknown): void {
  if (!(error instanceof SimulatedFault)) throw error;
}

/** A patient follows a plan on one simulated phone, while the truth is written down. */
export class PhoneRun extends SimulatedPhone {
  readonly truth: Device = { acts: [], clockSettings: [] };
  private readonly departures = new Map<InjectOptions, number>();

  constructor(
    public override programme: Programme,
    private readonly owner: TestPatient,
    private readonly plan: PhonePlan,
    /** From any device. */
    private readonly findReading: (id: string) => Act | undefined,
  ) {
    super(programme, owner);
    this.setClock(plan.firstClockError);
    this.known = { lastContact: this.trueNow(), clockShift: -plan.firstClockError };
    this.diskFault = () => plan.diskFaults.pop();
    this.networkFault = (request) => {
      this.departures.set(request, this.trueNow());
      return plan.networkFaults.pop();
    };
  }

  async playRound(round: number): Promise<void> {
    const step = this.plan.steps[round];
    if (!step) return;
    await this.programme.clock.advance(1000);
    await this.take(step).catch(ignoreSimulatedFault);
    if (step.kind === 'sync') this.noteWhatIsSent();
    while (this.isKilled) await this.restart();
  }

  /** The faults end, the queue is sent, and the patient gives up what the server refuses. */
  async settle(): Promise<void> {
    this.plan.networkFaults.length = this.plan.diskFaults.length = 0;
    await this.take({ kind: 'sign in' });
    await this.sync();
    for (let refused; (refused = this.itemsOnDisk().find(({ state }) => state === 'refused')); await this.sync()) {
      const id = actIdOf(refused);
      for (const act of this.truth.acts) act.wasDiscarded ||= act.id === id;
      await this.queue.discard(refused);
    }
  }

  async letStragglersArrive(): Promise<void> {
    const Authorization = `Bearer ${this.owner.token}`;
    for (const request of this.stragglers)
      await super.arrive({ ...request, headers: { ...request.headers, Authorization } });
  }

  /** Starts the app with nothing but its disk. */
  async restart(): Promise<void> {
    this.cache = await readCache(this.launch().device, this.owner.id);
  }

  async history(): Promise<HistoryEntry[]> {
    const { items } = await this.queue.read();
    return overlayChanges(this.cache.records.vitals ?? [], items, this.known.clockShift, this.now());
  }

  unsentIds(): string[] {
    return this.itemsOnDisk().filter(isUnsent).map(actIdOf);
  }

  protected override async arrive(request: InjectOptions): Promise<LightMyRequestResponse> {
    await this.programme.clock.advance(REQUEST_TAKES);
    const response = await super.arrive(request);
    const leftAt = this.departures.get(request) ?? 0;
    const sent = JSON.stringify(request);
    for (const { id, journeys, knownSentAt = Infinity } of this.truth.acts) {
      if (response.statusCode === 401 || leftAt > knownSentAt || !sent.includes(id)) continue;
      journeys.push({ leftAt, arrivedAt: this.trueNow(), wasNews: response.body.includes(`"${id}","status":201`) });
    }
    return response;
  }

  private async take(step: PhoneStep): Promise<unknown> {
    const { store } = this.programme;
    switch (step.kind) {
      case 'record':
        return this.record(step);
      case 'change':
        return this.change(step);
      case 'sync':
        return this.sync();
      case 'set clock':
        return this.setClock(step.error);
      case 'straggler': {
        const request = this.stragglers[step.pick % this.stragglers.length];
        return request && this.arrive(request);
      }
      case 'session ends':
        return store.write((tx) => endSessions(tx, this.owner.id));
      case 'sign in':
        return (this.owner.token = await store.write((tx) => startSession(tx, this.owner.id, this.trueNow())));
    }
  }

  private async record({ values, earlierBy, typedFrom, savingTakes }: PhoneStep & { kind: 'record' }): Promise<void> {
    const clock = { deviceNow: this.now(), clockShift: this.known.clockShift };
    const shownNow = clock.deviceNow + clock.clockShift;
    const typedTime = (typedFrom === 'wall' ? this.trueNow() : shownNow) - earlierBy;
    const isTyped = earlierBy > 0 && !timeProblem(typedTime, shownNow);
    const measuredAt = this.trueNow() - (isTyped ? earlierBy : 0);
    const payload = { ...values, measured_at: toInstant(queuedMeasuredAt(isTyped ? typedTime : undefined, clock)) };
    await this.programme.clock.advance(savingTakes);
    await this.save({ op: 'insert', record_id: randomUUID(), payload }, { values, measuredAt });
  }

  /** Edits or deletes an entry for which the app offers it, and which is truly under a day old. */
  private async change({ values, pick }: PhoneStep & { kind: 'change' }): Promise<void> {
    const { clockShift } = this.known;
    const offered = (await this.history())
      .filter(({ struck, enteredBy }) => !struck && !enteredBy)
      .filter(({ measuredAt }) => isEditable(measuredAt, this.now() + clockShift))
      .flatMap(({ id }) => this.findReading(id) ?? [])
      .filter(({ measuredAt }) => isEditable(measuredAt, this.trueNow()));
    const entry = offered[pick % offered.length];
    if (!entry) return;
    const op = values ? 'update' : 'delete';
    await this.save({ op, record_id: entry.entryId, payload: { ...values } }, { values, measuredAt: entry.measuredAt });
  }

  private async save(change: Omit<Change, 'table'>, facts: Pick<Act, 'values' | 'measuredAt'>): Promise<void> {
    const { acts } = this.truth;
    const item =
      (await this.queue.add({ ...change, table: 'vitals' }, this.known).catch(ignoreSimulatedFault)) ??
      // A write can land and still be reported as failed. It is then sent like any other.
      this.itemsOnDisk().find((stored) => !acts.some(({ id }) => id === actIdOf(stored)));
    if (!item) return;
    const times = { savedAt: this.trueNow(), lastContactAt: this.known.lastContact ?? 0 };
    acts.push({ ...facts, ...times, id: actIdOf(item), entryId: change.record_id, journeys: [] });
  }

  private async sync(): Promise<void> {
    await sendQueue(this.queue, this.send);
    await this.pull();
    // The answer may have told of a restore.
    await sendQueue(this.queue, this.send);
  }

  private noteWhatIsSent(): void {
    const unsent = this.unsentIds();
    for (const act of this.truth.acts) if (!unsent.includes(act.id)) act.knownSentAt ??= this.trueNow();
  }

  private setClock(error: number): void {
    this.clockError = error;
    this.truth.clockSettings.push({ at: this.trueNow(), error });
  }

  private itemsOnDisk(): QueueItem[] {
    return [...this.disk].flatMap(([key, stored]) =>
      key.startsWith(QUEUE_KEY_PREFIX) ? (parseItem(stored) ?? []) : [],
    );
  }

  private trueNow(): number {
    return this.programme.clock.now();
  }
}
