import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator } from 'kysely';

import * as accounts from './migrations/0001-accounts';
import * as patients from './migrations/0002-patients';
import * as vitals from './migrations/0003-vitals';
import * as alerts from './migrations/0004-alerts';
import * as visits from './migrations/0005-visits';
import * as questionnaires from './migrations/0006-questionnaires';
import * as reminders from './migrations/0007-reminders';
import * as audit from './migrations/0008-audit';
import * as bus from './migrations/0009-bus';
import * as restores from './migrations/0010-restores';
import * as hospitalStays from './migrations/0011-hospital-stays';
import * as timeSpans from './migrations/0012-time-spans';
import * as plainSearchAndNames from './migrations/0013-plain-search-and-names';
import * as changeLog from './migrations/0014-change-log';
import * as followUp from './migrations/0015-follow-up';
import * as notesAndViews from './migrations/0016-notes-and-views';
import * as covers from './migrations/0017-covers';
import * as alertMailsAndTokenScopes from './migrations/0018-alert-mails-and-token-scopes';
import * as callRequestsAndInstructions from './migrations/0019-call-requests-and-instructions';
import * as partialAndStruckReadings from './migrations/0020-partial-and-struck-readings';
import * as callTests from './migrations/0021-call-tests';
import * as visitRecord from './migrations/0022-visit-record';
import * as figures from './migrations/0024-figures';
import * as doseTicks from './migrations/0025-dose-ticks';
import * as accountsAndReceipts from './migrations/0026-accounts-and-receipts';
import * as listsOfALongHistory from './migrations/0028-lists-of-a-long-history';
import type { Db } from './store';

/** A released migration never changes: add a new one. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-patients': patients,
  '0003-vitals': vitals,
  '0004-alerts': alerts,
  '0005-visits': visits,
  '0006-questionnaires': questionnaires,
  '0007-reminders': reminders,
  '0008-audit': audit,
  '0009-bus': bus,
  '0010-restores': restores,
  '0011-hospital-stays': hospitalStays,
  '0012-time-spans': timeSpans,
  '0013-plain-search-and-names': plainSearchAndNames,
  '0014-change-log': changeLog,
  '0015-follow-up': followUp,
  '0016-notes-and-views': notesAndViews,
  '0017-covers': covers,
  '0018-alert-mails-and-token-scopes': alertMailsAndTokenScopes,
  '0019-call-requests-and-instructions': callRequestsAndInstructions,
  '0020-partial-and-struck-readings': partialAndStruckReadings,
  '0021-call-tests': callTests,
  '0022-visit-record': visitRecord,
  '0024-figures': figures,
  '0025-dose-ticks': doseTicks,
  '0026-accounts-and-receipts': accountsAndReceipts,
  '0028-lists-of-a-long-history': listsOfALongHistory,
};

/** The name of the last migration that has run, or undefined in a new database. */
export async function schemaVersion(db: Db): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const last = await db
    .withTables<{ [DEFAULT_MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirst();
  return last?.name;
}

export function refuseNewerRelease(what: 'database' | 'backup', version: string | undefined): void {
  if (version && !Object.hasOwn(MIGRATIONS, version)) {
    throw new Error(`This ${what} is from a newer release of TeleHF (schema ${version}). Nothing was changed.`);
  }
}

export async function migrate(db: Db, version?: string): Promise<void> {
  refuseNewerRelease('database', await schemaVersion(db));
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error instanceof Error ? error : new Error('The database could not be migrated', { cause: error });
}
