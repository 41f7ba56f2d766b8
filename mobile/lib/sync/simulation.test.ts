import { sql } from 'kysely';
import { afterAll, expect } from 'vitest';

import { judge } from '@/testing/simulation/oracle';
import { PatientRun } from '@/testing/simulation/patient-run';
import { planFor, RUNS_PER_SERVER } from '@/testing/simulation/plan';

import { test } from '../../../server/src/testing/fixture';
import { backUp } from '../../../server/src/testing/restored';

const RUNS = Number(process.env.SYNC_SCHEDULES ?? 100);
/** A full disk once made a deleted entry show again after a restart. */
const SEEDS_THAT_FOUND_FAULTS = [240];
const firstSeeds = Array.from({ length: Math.ceil(RUNS / RUNS_PER_SERVER) }, (_, index) => index + 1);
const seeds = [...new Set([...firstSeeds, ...SEEDS_THAT_FOUND_FAULTS])];

async function play(programme, plan) {
  const runs = [];
  for (const runPlan of plan.runs) runs.push(new PatientRun(programme, await programme.addPatient(), runPlan));

  let restore;
  for (const [round, wait] of plan.waits.entries()) {
    if (round === plan.backupRound) {
      restore = await backUp(programme);
      for (const run of runs) run.noteBackup();
    }
    for (const run of runs) await run.playRound(round);
    await programme.clock.advance(wait);
    if (!plan.restoreRounds.includes(round)) continue;
    const server = await restore();
    // No power fails here, and waiting for the disk would take most of the time.
    await sql`pragma synchronous = off`.execute(server.store.db);
    for (const run of runs) run.followRestore({ ...programme, ...server });
  }
  for (const run of runs) await run.settle();
  return runs;
}

async function shownOn(phone) {
  await phone.restart();
  return (await phone.history()).map((entry) => ({ ...entry, values: entry, isStruck: entry.struck }));
}

async function resultOf(run) {
  const { db } = run.programme.store;
  const { patientId } = run.owner;
  const rows = await db.selectFrom('vital_entries').selectAll().where('patient_id', '=', patientId).execute();
  const triggers = await db
    .selectFrom('alert_triggers')
    .innerJoin('alerts', 'alerts.id', 'alert_id')
    .select(['source_id', 'kind', 'value'])
    .where('patient_id', '=', patientId)
    .where('status', '=', 'open')
    .where('source_id', 'is not', null)
    .execute();
  return {
    entries: rows.map((row) => ({
      id: row.id,
      values: { ...row, weight_kg: row.weight_tenths && row.weight_tenths / 10 },
      isStruck: row.struck === 1,
      measuredAt: row.measured_at,
      isDeleted: row.deleted === 1,
      earliest: row.earliest_measured_at ?? row.measured_at,
      latest: row.latest_measured_at ?? row.measured_at,
    })),
    triggers: triggers.map(({ source_id, kind, value }) => `${source_id} ${kind} ${value}`),
    shown: await Promise.all(run.phones.map(shownOn)),
    unsentIds: run.phones.flatMap((phone) => phone.unsentIds()),
  };
}

const totals = {};
// eslint-disable-next-line no-console -- The totals are the simulation's report.
afterAll(() => console.table(totals));

test.for(seeds)(
  'whatever goes wrong, no saved entry, edit or true alert is lost, and every phone shows what the server holds (seed %i)',
  async (seed, { programme }) => {
    const plan = planFor(seed);
    for (const run of await play(programme, plan)) {
      const result = await resultOf(run);
      const { faults, group, ...counts } = judge(run.truth, result);
      expect.soft(faults, JSON.stringify({ ...run.truth, ...result })).toEqual([]);

      const total = (totals[group] ??= {});
      const sizes = {
        runs: 1,
        restored: Math.sign(plan.restoreRounds.length),
        phones: run.phones.length,
        readings: result.entries.length,
        strikes: run.truth.strikes.length,
      };
      for (const [name, count] of Object.entries({ ...sizes, ...counts })) total[name] = (total[name] ?? 0) + count;
    }
  },
);
