import type { Observation, Patient, QuestionnaireResponse } from '@medplum/fhirtypes';
import type { FeedQuery, FeedReply } from '@telehf/domain/handover/routes';
import * as z from 'zod';

import { notePatients } from '../audit/trail';
import { ERASURE } from '../changes/log';
import { NOTHING_SEEN } from '../changes/progress';
import { bookmark, type Change, readChangesInOrder } from '../changes/read-in-order';
import type { Db } from '../db/store';
import type { Actor } from '../http/actor';
import { encodeCursor, readCursor } from '../http/paging';
import { loadEditions, versionsFor } from '../questionnaires/editions';
import type { Services } from '../services';
import { readEntriesForStaff } from '../vitals/list-entries';
import { observationsOf } from './bundle';
import { toQuestionnaireResponse } from './questionnaire-response';

type Resource = Observation | QuestionnaireResponse;

const feedCursor = bookmark.extend({ log: z.string() });

/** By the id of the record that they tell of. */
async function loadResources(db: Db, ids: string[]): Promise<Map<string, Resource[]>> {
  const entries = await readEntriesForStaff(db, ids);
  const responses = await db.selectFrom('questionnaire_responses').selectAll().where('id', 'in', ids).execute();
  const editions = responses.length > 0 ? await loadEditions(db) : [];

  const resources = new Map<string, Resource[]>(entries.map((entry) => [entry.id, observationsOf(entry)]));
  for (const response of responses) {
    const answered = versionsFor([response], editions, 'en').map((asked) => toQuestionnaireResponse(response, asked));
    resources.set(response.id, [...(resources.get(response.id) ?? []), ...answered]);
  }
  return resources;
}

/** Each record as it is now, once. The patient is named only by the programme's pseudonymous code. */
async function describeChanges(db: Db, changes: Change[]): Promise<Resource[]> {
  if (changes.length === 0) return [];
  const patientIdByRecord = new Map(changes.map((change) => [change.record_id, change.patient_id]));
  const resources = await loadResources(db, [...patientIdByRecord.keys()]);
  const patients = await db
    .selectFrom('patients')
    .select(['id', 'code'])
    .where('id', 'in', [...new Set(patientIdByRecord.values())])
    .execute();
  const codes = new Map(patients.map(({ id, code }) => [id, code]));
  return [...patientIdByRecord].flatMap(([recordId, patientId]) => {
    const subject = { reference: `Patient/${patientId}`, identifier: { value: codes.get(patientId) } };
    return (resources.get(recordId) ?? []).map((resource) => ({ ...resource, subject }));
  });
}

function describeErasures(changes: Change[]): Patient[] {
  return changes
    .filter((change) => change.record_table === ERASURE)
    .map(({ patient_id }) => ({
      resourceType: 'Patient',
      id: patient_id,
      active: false,
      meta: { tag: [{ code: 'erased' }] },
    }));
}

export async function readFeed(
  { store, changeLogId }: Services,
  actor: Actor,
  { cursor, limit }: FeedQuery,
): Promise<FeedReply> {
  const given = readCursor(cursor, feedCursor);
  const isUsable = given?.log === changeLogId;
  const page = await readChangesInOrder(store, isUsable ? given : { seen: NOTHING_SEEN }, limit);
  notePatients(
    actor,
    page.changes.map((change) => change.patient_id),
  );
  return {
    items: [...(await describeChanges(store.db, page.changes)), ...describeErasures(page.changes)].map((resource) => ({
      ...resource,
    })),
    cursor: encodeCursor({ log: changeLogId, ...page.bookmark }),
    restarted: given !== undefined && !isUsable,
  };
}
