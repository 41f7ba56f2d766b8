import { SESSION_ROUTES } from '@telehf/domain/accounts/routes';
import { HOUR } from '@telehf/domain/time';

import { fold } from '../db/columns';
import type { App } from '../http/app';
import { accountEnded, ApiError, invalid } from '../http/errors';
import { implement } from '../http/implement';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { createPasswordCheck, forgetOldFailures } from './password-check';
import { dateUndatedPasswords, refuseCommonPassword, refuseExpiredPassword } from './password-rules';
import { lockProfile, updateProfile } from './profiles';
import { hashPassword, matchesPassword, sha256 } from './secrets';
import { describeAccount, endSessions, startSession } from './sessions';
import { refuseWhileWaiting } from './waiting';

function notRecognised(): ApiError {
  return new ApiError(401, 'not_recognised', 'Access data not recognised');
}

export function registerSessions(app: App, services: Services): void {
  const { store, clock } = services;
  const checkPassword = createPasswordCheck(services);

  implement(app, SESSION_ROUTES, {
    async signIn({ body, ip }) {
      const checked = await checkPassword({ userKey: fold(body.user_id), address: ip, password: body.password });
      if (!checked) throw notRecognised();

      const token = await store.write(async (tx) => {
        // A reset or a deactivation may have landed while the hash was checked.
        const profile = await lockProfile(tx, checked.id);
        if (profile.password_hash !== checked.password_hash) throw notRecognised();
        if (!profile.active) throw accountEnded(profile.role);
        refuseExpiredPassword(profile, clock.now());
        await refuseWhileWaiting(tx, profile.id);
        return startSession(tx, profile.id, clock.now());
      });
      const account = await describeAccount(services, sha256(token));
      return { token, role: account.role, must_change_password: account.must_change_password, account };
    },

    signOut: ({ actor }) => store.write((tx) => endSessions(tx, actor.id, { only: actor.sessionKey })),
    readAccount: ({ actor }) => describeAccount(services, actor.sessionKey),
    setLanguage: ({ actor, body }) => store.write((tx) => updateProfile(tx, actor.id, body)),

    async changePassword({ actor, body, ip }) {
      const { user_id } = await describeAccount(services, actor.sessionKey);
      const checked = await checkPassword({ userKey: fold(user_id), address: ip, password: body.current_password });
      const wrongPassword = invalid('wrong_password', 'The current password is wrong', 'current_password');
      if (!checked) throw wrongPassword;
      refuseExpiredPassword(checked, clock.now());
      refuseCommonPassword(body.new_password);
      if (await matchesPassword(checked.password_hash, body.new_password)) {
        throw invalid('password_unchanged', 'The new password is the same as the current one', 'new_password');
      }

      const password_hash = await hashPassword(body.new_password);
      await store.write(async (tx) => {
        if ((await lockProfile(tx, actor.id)).password_hash !== checked.password_hash) throw wrongPassword;
        await updateProfile(tx, actor.id, { password_hash, must_change_password: 0 });
        await endSessions(tx, actor.id, { except: actor.sessionKey });
      });
    },

    readDisclaimer: ({ query }) => ({
      version: services.disclaimer.version,
      text: services.disclaimer.text[query.language],
    }),

    acceptDisclaimer({ actor, body }) {
      if (body.version !== services.disclaimer.version) {
        throw invalid('disclaimer_changed', 'This is not the current disclaimer', 'version');
      }
      return store.write((tx) => updateProfile(tx, actor.id, { disclaimer_version: body.version }));
    },
  });

  repeat(app, services, HOUR, () =>
    store.write(async (tx) => {
      await tx.db.deleteFrom('sessions').where('expires_at', '<=', clock.now()).execute();
      await forgetOldFailures(tx, clock.now());
      await dateUndatedPasswords(tx, clock.now());
    }),
  );
}
