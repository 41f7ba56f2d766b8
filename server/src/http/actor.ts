import type { CallerRole, TokenScope } from '@telehf/domain/accounts/roles';

/** The signed-in user behind a request or a socket. */
export interface Actor {
  /** The profile's id. */
  id: string;
  role: CallerRole;
  patientId: string | null;
  /** The absent assistants whose patients this user has for now. */
  standsInFor: readonly string[];
  /** The hash of the session's token. */
  sessionKey: string;
  sessionExpiresAt: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on a public route. */
    actor: Actor;
  }

  interface FastifyContextConfig {
    /** Who may call the route. A route that names nobody stops the start. */
    roles?: readonly CallerRole[] | 'public';
    /** `setup` works before the password change and the disclaimer; `queue` ignores a newer disclaimer. */
    openDuring?: 'setup' | 'queue';
    scopes?: readonly TokenScope[];
    /** Takes its token from the query, and does not count as staff activity. */
    isSocket?: boolean;
  }
}
