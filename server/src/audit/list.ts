import type { AuditEvent, AuditQuery } from '@telehf/domain/audit/schemas';
import { toInstant } from '@telehf/domain/time';
import { id, type Page } from '@telehf/domain/wire';
import * as z from 'zod';

import { addDays, startOfDate } from '../calendar';
import type { Db } from '../db/store';
import { readPage } from '../http/paging';

/** Newest first. Each combination of filters has an index in this order. */
export async function listAuditEvents(db: Db, query: AuditQuery, timeZone: string): Promise<Page<AuditEvent>> {
  const { patient_id, actor_id, day } = query;
  let events = db
    .selectFrom('audit_events')
    .innerJoin('profiles', 'profiles.id', 'actor_id')
    .leftJoin('patients', 'patients.id', 'patient_id')
    .selectAll('audit_events')
    .select(['display_name', 'user_id', 'code as patient_code'])
    .where((event) => event.and({ patient_id, actor_id }));
  if (day)
    events = events
      .where('at', '>=', startOfDate(day, timeZone))
      .where('at', '<', startOfDate(addDays(day, 1), timeZone));
  const page = await readPage(
    events,
    query,
    [
      ['at', z.int()],
      ['audit_events.id', id],
    ],
    'desc',
  );
  const items = page.items.map(({ at, actor_id, display_name, user_id, ...event }) => ({
    ...event,
    at: toInstant(at),
    actor: { id: actor_id, display_name, user_id },
  }));
  return { ...page, items };
}
