import type * as z from 'zod';

import type { CallerRole, TokenScope } from './accounts/roles';

/** One call of the API. The server's route, its OpenAPI entry, the access test and the app's client all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Its only parameter is `:id`. */
  path: string;
  roles: readonly CallerRole[] | 'public';
  /**
   * `one patient`: those who may not see the patient are told that there is none. `patients`: they get an answer
   * without that patient. `caller`: there is no way to name anyone else.
   */
  about: 'one patient' | 'patients' | 'caller' | 'programme';
  /** `setup` works before the password change and the disclaimer; `queue` ignores a newer disclaimer. */
  openDuring?: 'setup' | 'queue';
  /** The narrow tokens that may call it, besides a full session. */
  scopes?: readonly TokenScope[];
  summary?: string;
  query?: z.ZodType<object>;
  body?: z.ZodType;
  /** Without one, the answer is `{ ok: true }`. */
  reply?: z.ZodType<object>;
  status?: 201;
  contentType?: string;
}

export type Routes = Record<string, Route>;

/** A subject's table of calls, with each one's exact path and schemas kept in its type. */
export function routes<const Table extends Routes>(table: Table): Table {
  return table;
}

export type RouteReply<Call extends Route> = Call extends { reply: infer Reply } ? z.output<Reply> : { ok: true };

/** What a caller supplies. A query's defaults are filled in by the server. */
export type RouteInput<Call extends Route> = (Call['path'] extends `${string}/:id${string}`
  ? { id: string }
  : { id?: never }) &
  (Call extends { query: infer Query } ? { query?: Partial<z.output<Query>> } : { query?: never }) &
  (Call extends { body: infer Body } ? { body: z.input<Body> } : { body?: never });

export function routeName({ method, path }: Route): string {
  return `${method} ${path}`;
}
