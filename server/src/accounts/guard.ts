import { isStaff } from '@telehf/domain/accounts/roles';
import { STAFF_IDLE_LIMIT } from '@telehf/domain/accounts/session';
import { SECOND } from '@telehf/domain/time';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { App } from '../http/app';
import { accountEnded, ApiError, forbidden } from '../http/errors';
import type { Services } from '../services';
import { isInVisit, mayHaveOpenForm } from './disclaimer-wait';
import { readRunningCovers } from './running-covers';
import { sha256 } from './secrets';
import { findSession, type Session } from './sessions';

const socketQuery = z.object({ token: z.string() });

function tokenOf(request: FastifyRequest): string | undefined {
  if (request.routeOptions.config.isSocket) return socketQuery.safeParse(request.query).data?.token;
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** A narrow token has nobody at its keyboard, so it is never idle. */
function canBeLocked({ role, scope }: Session): boolean {
  return isStaff(role) && scope === null;
}

function checkAlive(session: Session | undefined, now: number): asserts session is Session {
  if (!session || session.expires_at <= now) throw new ApiError(401, 'expired', 'Please sign in');
  if (!session.active) throw accountEnded(session.role);
  if (canBeLocked(session) && now - session.last_request_at >= STAFF_IDLE_LIMIT) {
    throw new ApiError(401, 'locked', 'Locked after 15 idle minutes. Please enter your password');
  }
}

/** Puts every later route behind its `config.roles`, before the body is read. */
export function authenticate(app: App, { store, clock, disclaimer }: Services): void {
  const startedAt = clock.now();

  /** Whoever has accepted an earlier disclaimer may first finish what they are doing. */
  async function canDisclaimerWait(request: FastifyRequest, session: Session, now: number): Promise<boolean> {
    if (session.disclaimer_version === 0) return false;
    if (request.routeOptions.config.openDuring === 'queue') return true;
    const isSaving = !['GET', 'HEAD'].includes(request.method);
    return (isSaving && mayHaveOpenForm(session, startedAt, now)) || isInVisit(store.db, session, now);
  }

  async function checkSetUp(request: FastifyRequest, session: Session, now: number): Promise<void> {
    if (session.must_change_password) throw new ApiError(403, 'password_change_required', 'Set a new password first');
    if (session.disclaimer_version !== disclaimer.version && !(await canDisclaimerWait(request, session, now)))
      throw new ApiError(403, 'disclaimer_required', 'Accept the disclaimer first');
  }

  app.decorateRequest('actor');

  app.addHook('onRoute', (route) => {
    if (!route.config?.roles) throw new Error(`${route.url} does not name the roles that may call it`);
  });

  app.addHook('onRequest', async (request) => {
    const { roles, scopes, openDuring, isSocket } = request.routeOptions.config;
    if (!roles || roles === 'public') return;

    const now = clock.now();
    const token = tokenOf(request);
    const session = token ? await findSession(store.db, sha256(token)) : undefined;
    checkAlive(session, now);
    if (session.scope && !scopes?.includes(session.scope))
      throw new ApiError(403, 'forbidden', 'This token may not do this');
    if (!session.scope && openDuring !== 'setup') await checkSetUp(request, session, now);
    if (!roles.includes(session.role)) throw forbidden();

    const { id, role, patient_id: patientId, token_hash: sessionKey, expires_at: sessionExpiresAt } = session;
    const standsInFor = role === 'assistant' ? (await readRunningCovers(store.db, now))(id) : [];
    request.actor = { id, role, patientId, standsInFor, sessionKey, sessionExpiresAt };

    if (canBeLocked(session) && !isSocket && now - session.last_request_at >= SECOND) {
      await store.write(({ db }) =>
        db.updateTable('sessions').set({ last_request_at: now }).where('token_hash', '=', sessionKey).execute(),
      );
    }
  });
}
