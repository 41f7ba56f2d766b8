import type { Route, RouteInput, RouteReply } from '@telehf/domain/route';
import { REQUEST_TIMEOUT } from '@telehf/domain/sync/backoff';
import {
  type ErrorBody,
  errorBody,
  IDEMPOTENCY_KEY_HEADER,
  NEVER_RESTORED,
  RESTORE_ID_HEADER,
  SERVER_TIME_HEADER,
} from '@telehf/domain/wire';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';

export interface SendOptions {
  token?: string | null;
  /** The server refuses the request unless this is its restore id. */
  restoreId?: string;
  idempotencyKey?: string;
}

/** A refusal by our server, or with status 0, no answer from it. */
export interface Failure extends ErrorBody {
  status: number;
}

/** What every answer of our server says of it. */
export interface Contact {
  serverTime: number;
  restoreId: string;
}

export type Outcome<Data = unknown> = ({ data: Data; error?: undefined } | { data?: undefined; error: Failure }) & {
  meta?: Contact;
};

export const UNREACHABLE: Failure = { status: 0, error: 'offline', message: 'You are offline' };
export const TIMED_OUT: Failure = { ...UNREACHABLE, error: 'timeout' };

/** Makes one of the calls that the domain declares. It never rejects. */
export type Send = <Call extends Route>(
  route: Call,
  input: RouteInput<Call>,
  options?: SendOptions,
) => Promise<Outcome<RouteReply<Call>>>;

interface ClientOptions {
  baseUrl: string;
  /** Told the time of every prompt answer that is our server's. */
  onContact(serverTime: number): void;
  adapter?: AxiosAdapter;
}

/** A hotel's sign-in page or a proxy's error page is no answer, whatever its status. */
function readAnswer<Data>(response: AxiosResponse<Data>): (Outcome<Data> & { meta: Contact }) | undefined {
  const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
  if (Number.isNaN(serverTime) || typeof response.data !== 'object' || response.data === null) return undefined;
  const meta = { serverTime, restoreId: String(response.headers[RESTORE_ID_HEADER] ?? NEVER_RESTORED) };
  if (response.status < 300) return { meta, data: response.data };
  const refusal = errorBody.safeParse(response.data).data;
  return refusal && { meta, error: { ...refusal, status: response.status } };
}

export function createApiClient({ baseUrl, onContact, adapter }: ClientOptions): Send {
  const http = axios.create({ baseURL: baseUrl, validateStatus: null, ...(adapter && { adapter }) });
  return async ({ method, path }, { id = '', query: params, body }, { token, restoreId, idempotencyKey } = {}) => {
    const url = path.replace(':id', encodeURIComponent(id));
    // A timer of our own, because Android reports its timeouts as network errors.
    const deadline = new AbortController();
    const sentAt = Date.now();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT);
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(restoreId && { [RESTORE_ID_HEADER]: restoreId }),
      ...(idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }),
    };
    const data = body ?? (method === 'POST' ? {} : undefined);
    const response = await http
      .request({ method, url, params, data, headers, signal: deadline.signal })
      .catch(() => undefined);
    clearTimeout(timer);

    const answer = response && readAnswer(response);
    if (!answer) return { error: deadline.signal.aborted ? TIMED_OUT : UNREACHABLE };
    // An answer that waited while the device slept tells a time that is long past.
    if (Date.now() - sentAt <= REQUEST_TIMEOUT) onContact(answer.meta.serverTime);
    return answer;
  };
}

export function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'status' in error && 'error' in error;
}

/** RTK Query also reports exceptions, which count as the server's fault. */
export function toFailure(error: unknown): Failure {
  return isFailure(error) ? error : { status: 500, error: 'server_error', message: 'Something went wrong' };
}
