import type { Instruction } from '@telehf/domain/contact/schemas';
import type { Person } from '@telehf/domain/patients/people';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import { id, type Page, type PageQuery } from '@telehf/domain/wire';
import { expressionBuilder } from 'kysely';
import * as z from 'zod';

import { loadPeople } from '../accounts/people';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { InstructionRow } from '../db/tables/contact';
import { readPage } from '../http/paging';

/** It stands on the patient's Today. */
export const isUnread = expressionBuilder<Tables, 'instructions'>()('read_at', 'is', null).and(
  'withdrawn_at',
  'is',
  null,
);

export function presentInstruction(row: InstructionRow, author: Person): Instruction {
  return {
    id: row.id,
    patient_id: row.patient_id,
    text: row.text,
    created_by: author,
    created_at: toInstant(row.created_at),
    delivered_at: toOptionalInstant(row.delivered_at),
    read_at: toOptionalInstant(row.read_at),
    withdrawn_at: toOptionalInstant(row.withdrawn_at),
  };
}

export async function presentInstructions(db: Db, rows: InstructionRow[]): Promise<Instruction[]> {
  const personOf = await loadPeople(
    db,
    rows.map((row) => row.created_by),
  );
  return rows.map((row) => presentInstruction(row, personOf(row.created_by)));
}

export function unreadInstructions(db: Db, patientId: string): Promise<InstructionRow[]> {
  return db.selectFrom('instructions').selectAll().where('patient_id', '=', patientId).where(isUnread).execute();
}

/** Newest first. */
export async function listInstructions(db: Db, patientId: string, page: PageQuery): Promise<Page<Instruction>> {
  const query = db.selectFrom('instructions').selectAll().where('patient_id', '=', patientId);
  const { items, next } = await readPage(
    query,
    page,
    [
      ['created_at', z.int()],
      ['id', id],
    ],
    'desc',
  );
  return { items: await presentInstructions(db, items), next };
}
