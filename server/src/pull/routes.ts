import { isAmong, type RecordChange } from '@telehf/domain/pull/merge';
import { PULL_ROUTES } from '@telehf/domain/pull/routes';

import { addDays, dateAt, momentOf } from '../calendar';
import { readProgress } from '../changes/progress';
import type { App } from '../http/app';
import { ApiError } from '../http/errors';
import { fairShare } from '../http/fair-share';
import { implement } from '../http/implement';
import { ownPatientId, readOwnPatient } from '../patients/access';
import type { Services } from '../services';
import { KINDS, type KindSource, type PullContext } from './kinds';
import { type News, newsReader } from './news';
import { editionNamer, readToken, writeToken } from './token';

/** Sending everything again drops what has aged, which keeps a device's copy bounded. */
const RELOAD_AFTER_DAYS = 28;

type Replaced = RecordChange<object>['replaces'];

function replacedBy({ follows = [], isById, isDaily }: KindSource<object>, news: News, isNewDay: boolean): Replaced {
  if (isDaily && isNewDay) return 'all';
  const written = news.changes.filter(({ record_table }) => follows.some(({ table }) => table === record_table));
  return isById || written.length === 0 ? [...new Set(written.map((change) => change.record_id))] : 'all';
}

async function loadChange(
  source: KindSource<object>,
  replaces: Replaced,
  context: PullContext,
): Promise<RecordChange<object>> {
  if (replaces === 'all') return { replaces, records: await source.load(context) };
  return { replaces, records: (await source.load(context, replaces)).filter((record) => isAmong(record, replaces)) };
}

export function registerPull(app: App, services: Services): void {
  const { store } = services;
  const editionOf = editionNamer(services);
  const readNews = newsReader(store);
  const takeTurn = fairShare();

  implement(app, PULL_ROUTES, {
    async pull({ actor, query: { token, language }, socket }) {
      const patientId = ownPatientId(actor);
      const moment = momentOf(services);
      const day = dateAt(moment.now, moment.timeZone);
      const edition = editionOf(patientId, language);
      const held = readToken(token);
      const isUsable = held?.edition === edition && day < addDays(held.loaded, RELOAD_AFTER_DAYS);
      if (!isUsable) {
        // After an upgrade or a restore, every open app asks for everything at once.
        await takeTurn();
        if (socket.destroyed) throw new ApiError(408, 'timeout', 'The caller has stopped waiting');
      }

      // Progress is read before the records. A write in between is then sent twice, and never missed.
      const news = isUsable ? await readNews(patientId, held.seen) : undefined;
      const next =
        held && news ? { ...held, seen: news.seen } : { edition, loaded: day, seen: await readProgress(store) };
      const stale = Object.entries(KINDS)
        .map(([kind, source]) => ({
          kind,
          source,
          replaces: news ? replacedBy(source, news, held?.day !== day) : ('all' as const),
        }))
        .filter(({ replaces }) => replaces === 'all' || replaces.length > 0);

      const changes: Record<string, RecordChange<object>> = {};
      if (stale.length > 0) {
        const patient = await readOwnPatient(store.db, actor);
        const context = { ...moment, services, db: store.db, actor, patient, language };
        for (const { kind, source, replaces } of stale) changes[kind] = await loadChange(source, replaces, context);
      }
      return { token: writeToken({ ...next, day }), changes };
    },
  });
}
