import { ATTENTION_ROUTES } from '@telehf/domain/attention/routes';
import type { AlertCount, OnCallMail } from '@telehf/domain/attention/schemas';
import { MINUTE, toOptionalInstant } from '@telehf/domain/time';

import { startSession } from '../accounts/sessions';
import { isOpenAndHigh } from '../alerts/open-high';
import { alertsVisibleTo } from '../alerts/queries';
import type { Db } from '../db/store';
import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { mailGateway } from './mail-gateway';
import { mailUnattendedAlerts } from './unattended';

const MAIL_CHECK_INTERVAL = 5 * MINUTE;

async function countAlerts(db: Db, actor: Actor): Promise<AlertCount> {
  const { open_high, last } = await alertsVisibleTo(db, actor)
    .clearSelect()
    .select(({ fn }) => [fn.countAll<number>().as('open_high'), fn.max<number | null>('triggered_at').as('last')])
    .where(isOpenAndHigh)
    .executeTakeFirstOrThrow();
  return { open_high, last_triggered_at: toOptionalInstant(last) };
}

export function registerAttention(app: App, services: Services): void {
  const { store, clock, config, log } = services;
  const mail = config.SMTP_URL ? mailGateway(config.SMTP_URL, config.MAIL_FROM, log) : undefined;

  implement(app, ATTENTION_ROUTES, {
    countAlerts: ({ actor }) => countAlerts(store.db, actor),
    issueAlertCountToken: async ({ actor }) => ({
      token: await store.write((tx) => startSession(tx, actor.id, clock.now(), { scope: 'alert_count' })),
    }),
    readOnCallMail: (): OnCallMail => ({
      status: mail ? (mail.isFailing() ? 'failing' : 'working') : 'not_set',
      unattended_minutes: config.UNATTENDED_MINUTES,
    }),
  });

  if (!mail) return;
  // A mail server that does not answer must not hold up the start.
  repeat(app, services, MAIL_CHECK_INTERVAL, () => mail.check(), { holdsUpStart: false });
  repeat(app, services, MINUTE, () => mailUnattendedAlerts(services, mail), { holdsUpStart: false });
}
