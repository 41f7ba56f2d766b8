import { TIMELINE_ROUTES } from '@telehf/domain/timeline/routes';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';
import { id, type Page, type PageQuery } from '@telehf/domain/wire';
import * as z from 'zod';

import { type Moment, momentOf } from '../calendar';
import type { Db } from '../db/store';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { readCursor, toPage } from '../http/paging';
import { requirePatient } from '../patients/access';
import type { Services } from '../services';
import { readCourse } from './course';
import type { Place } from './source';
import { SOURCES } from './sources';

const place = z.tuple([z.int(), id, z.int32()]);

function placeOf(entry: TimelineEntry): Place {
  return [Date.parse(entry.at), entry.id, entry.step];
}

function newestFirst([atA, idA, stepA]: Place, [atB, idB, stepB]: Place): number {
  return atB - atA || Number(idB > idA) - Number(idB < idA) || stepB - stepA;
}

/** Each source gives a page's worth, and the newest of them all make the page. */
async function listTimeline(db: Db, patientId: string, page: PageQuery, moment: Moment): Promise<Page<TimelineEntry>> {
  const before = readCursor(page.cursor, place);
  const entries: TimelineEntry[] = [];
  for (const source of SOURCES)
    entries.push(...(await source({ ...moment, db, patientId, before, limit: page.limit + 1 })));
  const rest = entries.filter((entry) => !before || newestFirst(before, placeOf(entry)) < 0);
  return toPage(
    rest.sort((a, b) => newestFirst(placeOf(a), placeOf(b))),
    page.limit,
    placeOf,
  );
}

export function registerTimeline(app: App, services: Services): void {
  const { db } = services.store;
  implement(app, TIMELINE_ROUTES, {
    listTimeline: async ({ actor, params, query }) =>
      listTimeline(db, (await requirePatient(db, params.id, actor)).id, query, momentOf(services)),
    readCourse: async ({ actor, params, query }) =>
      readCourse(db, (await requirePatient(db, params.id, actor)).id, query, momentOf(services)),
    printCourse: async ({ actor, params, body }) =>
      readCourse(db, (await requirePatient(db, params.id, actor)).id, body, momentOf(services)),
  });
}
