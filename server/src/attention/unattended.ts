import { MINUTE } from '@telehf/domain/time';

import { isOpenAndHigh } from '../alerts/open-high';
import type { Db, Tx } from '../db/store';
import type { Services } from '../services';
import type { MailGateway } from './mail-gateway';
import { onCallMail } from './on-call-mail';

/** Longer than any attempt to send. After a crash in the middle of one, another server takes over then. */
const CLAIM = 5 * MINUTE;
/** After a mail, further alerts are gathered for this long, so that a bad morning does not flood the inbox. */
const GATHERING_MINUTES = 5;

async function hasMailedSince(db: Db, since: number): Promise<boolean> {
  const mail = await db
    .selectFrom('alert_mails')
    .select('alert_id')
    .where('mailed_at', '>', since)
    .limit(1)
    .executeTakeFirst();
  return mail !== undefined;
}

/** Takes on the alerts that have been high since `highSince` and that nobody has mailed or is mailing. */
async function claimUnattended({ db }: Tx, highSince: number, now: number): Promise<string[]> {
  const claimed_until = now + CLAIM;
  const unattended = db
    .selectFrom('alerts')
    .select((row) => ['id', row.lit(claimed_until).as('claimed_until')])
    .where(isOpenAndHigh)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('alert_triggers')
          .select('alert_id')
          .whereRef('alert_id', '=', 'alerts.id')
          .where('alert_triggers.severity', '=', 'high')
          .where('alert_triggers.created_at', '<=', highSince),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('alert_mails')
            .select('alert_id')
            .whereRef('alert_id', '=', 'alerts.id')
            .where('mailed_at', 'is not', null),
        ),
      ),
    )
    .orderBy('id');
  const claimed = await db
    .insertInto('alert_mails')
    .columns(['alert_id', 'claimed_until'])
    .expression(unattended)
    .onConflict((earlier) =>
      earlier.column('alert_id').doUpdateSet({ claimed_until }).where('alert_mails.claimed_until', '<=', now),
    )
    .returning('alert_id')
    .execute();
  return claimed.map(({ alert_id }) => alert_id);
}

/** A crash between the sending and its record mails twice, which is better than not at all. */
export async function mailUnattendedAlerts({ store, clock, config }: Services, gateway: MailGateway): Promise<void> {
  const now = clock.now();
  const minutes = config.UNATTENDED_MINUTES;
  if (await hasMailedSince(store.db, now - Math.min(GATHERING_MINUTES, minutes) * MINUTE)) return;
  const alertIds = await store.write((tx) => claimUnattended(tx, now - minutes * MINUTE, now));
  if (alertIds.length === 0) return;

  const record = (outcome: { mailed_at: number } | { claimed_until: number }): Promise<unknown> =>
    store.write(({ db }) => db.updateTable('alert_mails').set(outcome).where('alert_id', 'in', alertIds).execute());
  try {
    await gateway.notify(config.ON_CALL_EMAIL, onCallMail(alertIds.length, config));
  } catch (error) {
    await record({ claimed_until: now });
    throw error;
  }
  await record({ mailed_at: now });
}
