import { randomUUID } from 'node:crypto';

import { toInstant } from '@telehf/domain/time';

import { startSession } from '../../../server/src/accounts/sessions';
import { type Call, callAs, type Programme, type TestPatient } from '../../../server/src/testing/programme';
import type { Act, Device, Truth } from './oracle';
import { PhoneRun } from './phone-run';
import type { RunPlan, StaffStep } from './plan';

/** One patient with their phones, and a specialist who enters and strikes readings over a sound connection. */
export class PatientRun {
  readonly phones: PhoneRun[];
  readonly truth: Truth;
  private readonly desk: Device = { acts: [], clockSettings: [{ at: 0, error: 0 }] };
  private backedUp = { entries: 0, strikes: 0 };

  constructor(
    public programme: Programme,
    readonly owner: TestPatient,
    private readonly plan: RunPlan,
  ) {
    const findReading = (id: string): Act | undefined => this.readings().find((act) => act.id === id);
    this.phones = plan.phones.map((phonePlan) => new PhoneRun(programme, owner, phonePlan, findReading));
    this.truth = { devices: [...this.phones.map((phone) => phone.truth), this.desk], strikes: [] };
  }

  async playRound(round: number): Promise<void> {
    for (const phone of this.phones) await phone.playRound(round);
    const step = this.plan.staffSteps[round];
    if (!step) return;
    const { app, store, clock, specialist } = this.programme;
    await clock.advance(1000);
    const call = callAs(app, await store.write((tx) => startSession(tx, specialist.id, clock.now())));
    await (step.kind === 'enter' ? this.enter(call, step) : this.strike(call, step));
  }

  noteBackup(): void {
    this.backedUp = { entries: this.desk.acts.length, strikes: this.truth.strikes.length };
  }

  /** Staff devices keep nothing, so what staff did since the backup is gone. */
  followRestore(programme: Programme): void {
    for (const party of [this, ...this.phones]) party.programme = programme;
    this.desk.acts.length = this.backedUp.entries;
    for (const strike of this.truth.strikes.slice(this.backedUp.strikes)) strike.isLost = true;
  }

  /** Twice, since after a restore one phone's edit waits for the other's reading. Then the last requests arrive. */
  async settle(): Promise<void> {
    for (const phone of [...this.phones, ...this.phones.slice(0, -1)]) await phone.settle();
    for (const phone of this.phones) await phone.letStragglersArrive();
    for (const phone of this.phones) await phone.pull();
  }

  private readings(): Act[] {
    return this.truth.devices.flatMap(({ acts }) => acts).filter((act) => act.id === act.entryId);
  }

  private async enter(call: Call, { values, earlierBy }: StaffStep & { kind: 'enter' }): Promise<void> {
    const [id, now] = [randomUUID(), this.programme.clock.now()];
    const measuredAt = now - earlierBy;
    await call('POST', `/patients/${this.owner.patientId}/vitals`, {
      id,
      ...values,
      measured_at: toInstant(measuredAt),
    });
    this.desk.acts.push({ id, entryId: id, values, measuredAt, savedAt: now, lastContactAt: now, journeys: [] });
  }

  private async strike(call: Call, { kind, pick }: StaffStep & { pick: number }): Promise<void> {
    const isStruck = kind === 'strike';
    const candidates = isStruck ? this.readings() : this.truth.strikes;
    const entryId = candidates[pick % candidates.length]?.entryId;
    if (!entryId) return;
    const url = `/vitals/${entryId}/strike`;
    const { status } = await (isStruck ? call('POST', url, { reason: 'Typing error' }) : call('DELETE', url));
    // The entry may not have arrived yet, or have been deleted.
    if (status < 300) this.truth.strikes.push({ entryId, isStruck });
  }
}
