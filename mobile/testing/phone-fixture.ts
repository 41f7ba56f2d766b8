import { randomUUID } from 'node:crypto';

import type { Change, QueueItem } from '@/lib/sync/item';
import { sendQueue } from '@/lib/sync/sender';

import type { VitalEntryRow } from '../../server/src/db/tables/vitals';
import { test as serverTest } from '../../server/src/testing/fixture';
import type { Programme, TestPatient } from '../../server/src/testing/programme';
import { duesFor, responseTo } from '../../server/src/testing/questionnaires';
import { SimulatedPhone } from './simulated-phone';

type Known = Pick<QueueItem, 'record_id'>;
const TODAY = '2027-03-10';

/** A simulated phone, with what its patient does on it. */
export class PatientPhone extends SimulatedPhone {
  constructor(
    public override programme: Programme,
    private readonly owner: TestPatient = programme.patient,
  ) {
    super(programme, owner);
  }

  reading(values?: Record<string, unknown>, looksHigh = false): Change {
    const { id, ...payload } = this.programme.reading(values);
    return { table: 'vitals', op: 'insert', record_id: id, payload, looksHigh };
  }

  record(values?: Record<string, unknown>, looksHigh = false): Promise<QueueItem> {
    return this.add(this.reading(values, looksHigh));
  }

  edit({ record_id }: Known, payload: Change['payload']): Promise<QueueItem> {
    return this.add({ table: 'vitals', op: 'update', record_id, payload });
  }

  delete({ record_id }: Known): Promise<QueueItem> {
    return this.add({ table: 'vitals', op: 'delete', record_id, payload: {} });
  }

  async respond(): Promise<QueueItem> {
    const { items, upcoming } = await duesFor(this.owner);
    const [due] = [...items, ...upcoming];
    if (!due) throw new Error('Nothing falls due');
    const { id, ...payload } = responseTo(due);
    return this.add({ table: 'responses', op: 'insert', record_id: id, payload });
  }

  addReminder(): Promise<QueueItem> {
    const payload = { kind: 'medication', title: 'Tablet', times: ['08:00'], days: [3], start_date: TODAY };
    return this.add({ table: 'reminders', op: 'insert', record_id: randomUUID(), payload });
  }

  tick({ record_id }: Known, done = true): Promise<QueueItem> {
    return this.add({ table: 'reminders', op: 'update', record_id, payload: { mark: { date: TODAY, done } } });
  }

  flush(onProgress?: () => Promise<void>): Promise<number | null> {
    return sendQueue(this.queue, this.send, onProgress);
  }

  async sync(): Promise<void> {
    await this.flush();
    await this.pull();
  }

  async items(): Promise<QueueItem[]> {
    return (await this.queue.read()).items;
  }

  async states(): Promise<QueueItem['state'][]> {
    return (await this.items()).map((item) => item.state);
  }

  stored(): Promise<VitalEntryRow[]> {
    return this.programme.store.db.selectFrom('vital_entries').selectAll().orderBy('measured_at').execute();
  }

  private add(change: Change): Promise<QueueItem> {
    return this.queue.add(change, this.known);
  }
}

export const test = serverTest.extend<{ phone: PatientPhone }>({
  phone: ({ programme }, provide) => provide(new PatientPhone(programme)),
});
