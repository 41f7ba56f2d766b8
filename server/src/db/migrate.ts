import { type Migration, Migrator } from 'kysely';

import * as accounts from './migrations/0001-accounts';
import * as patients from './migrations/0002-patients';
import * as vitals from './migrations/0003-vitals';
import * as alerts from './migrations/0004-alerts';
import * as visits from './migrations/0005-visits';
import * as questionnaires from './migrations/0006-questionnaires';
import * as reminders from './migrations/0007-reminders';
import * as audit from './migrations/0008-audit';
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
};

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('The database could not be migrated', { cause: error });
}
