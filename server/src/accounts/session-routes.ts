import { ROLES } from '@telehf/domain/accounts/roles';
import { account, disclaimer, language, loginBody, loginReply, passwordBody } from '@telehf/domain/accounts/session';
import { HOUR } from '@telehf/domain/time';
import { done } from '@telehf/domain/wire';
import * as z from 'zod';

import { fold } from '../db/columns';
import type { App } from '../http/app';
import { ApiError, invalid, participationEnded } from '../http/errors';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { createPasswordCheck, forgetOldFailures } from './password-check';
import { lockProfile, updateProfile } from './profiles';
import { hashPassword, matchesPassword, sha256 } from './secrets';
import { describeAccount, endSessions, startSession } from './sessions';

const DURING_SETUP = { roles: ROLES, openDuring: 'setup' } as const;
const OK = { ok: true } as const;

function notRecognised(): ApiError {
  return new ApiError(401, 'not_recognised', 'Access data not recognised');
}

export function registerSessions(app: App, services: Services): void {
  const { store, clock } = services;
  const checkPassword = createPasswordCheck(services);

  app.post(
    '/auth/login',
    { config: { roles: 'public' }, schema: { body: loginBody, response: { 200: loginReply } } },
    async ({ body, ip }) => {
      const checked = await checkPassword({ userKey: fold(body.user_id), address: ip, password: body.password });
      if (!checked) throw notRecognised();
      const token = await store.write(async (tx) => {
        // A reset or a deactivation may have landed while the hash was checked.
        const profile = await lockProfile(tx, checked.id);
        if (profile.password_hash !== checked.password_hash) throw notRecognised();
        if (!profile.active) throw participationEnded();
        return startSession(tx, profile.id, clock.now());
      });
      const signedIn = await describeAccount(services, sha256(token));
      return { token, role: signedIn.role, must_change_password: signedIn.must_change_password, account: signedIn };
    },
  );

  app.post('/auth/logout', { config: DURING_SETUP, schema: { response: { 200: done } } }, async ({ actor }) => {
    await store.write((tx) => endSessions(tx, actor.id, { only: actor.sessionKey }));
    return OK;
  });

  app.get('/auth/account', { config: DURING_SETUP, schema: { response: { 200: account } } }, ({ actor }) =>
    describeAccount(services, actor.sessionKey),
  );

  app.put(
    '/auth/locale',
    { config: DURING_SETUP, schema: { body: z.object({ locale: language }), response: { 200: done } } },
    async ({ actor, body }) => {
      await store.write((tx) => updateProfile(tx, actor.id, body));
      return OK;
    },
  );

  app.post(
    '/auth/password',
    { config: DURING_SETUP, schema: { body: passwordBody, response: { 200: done } } },
    async ({ actor, body, ip }) => {
      const { user_id } = await describeAccount(services, actor.sessionKey);
      const checked = await checkPassword({ userKey: fold(user_id), address: ip, password: body.current_password });
      const wrongPassword = invalid('wrong_password', 'The current password is wrong', 'current_password');
      if (!checked) throw wrongPassword;
      if (await matchesPassword(checked.password_hash, body.new_password)) {
        throw invalid('password_unchanged', 'The new password is the same as the current one', 'new_password');
      }
      const password_hash = await hashPassword(body.new_password);
      await store.write(async (tx) => {
        if ((await lockProfile(tx, actor.id)).password_hash !== checked.password_hash) throw wrongPassword;
        await updateProfile(tx, actor.id, { password_hash, must_change_password: 0 });
        await endSessions(tx, actor.id, { except: actor.sessionKey });
      });
      return OK;
    },
  );

  app.get(
    '/auth/disclaimer',
    {
      config: DURING_SETUP,
      schema: { querystring: z.object({ language: language.default('en') }), response: { 200: disclaimer } },
    },
    ({ query }) => ({ version: services.disclaimer.version, text: services.disclaimer.text[query.language] }),
  );

  app.post(
    '/auth/disclaimer',
    { config: DURING_SETUP, schema: { body: disclaimer.pick({ version: true }), response: { 200: done } } },
    async ({ actor, body }) => {
      if (body.version !== services.disclaimer.version) {
        throw invalid('disclaimer_changed', 'This is not the current disclaimer', 'version');
      }
      await store.write((tx) => updateProfile(tx, actor.id, { disclaimer_version: body.version }));
      return OK;
    },
  );

  repeat(app, services, HOUR, () =>
    store.write(async (tx) => {
      await tx.db.deleteFrom('sessions').where('expires_at', '<=', clock.now()).execute();
      await forgetOldFailures(tx, clock.now());
    }),
  );
}
