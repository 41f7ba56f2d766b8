import { SECOND } from '@telehf/domain/time';

const KIB = 1024;

/** Stated in docs/api.md. */
export const LIMITS = {
  bodyBytes: 1024 * KIB,
  /** Fields and items at any depth. A full batch of readings has about 7,000. */
  jsonValues: 15_000,
  /** A questionnaire has 50 questions at most. */
  fieldsPerObject: 100,
  /** For a request to arrive in full. */
  requestTime: 60 * SECOND,
  /** For the requests in progress when the server is told to stop. */
  shutdownTime: 10 * SECOND,
  /** From one address. A sign-in counts as failed until it has been checked. */
  failedSignInsPerMinute: 300,
  /** On one server. Each browser tab has one, and a lost one lingers for a minute. */
  socketsPerSession: 50,
  /** A larger message is answered with an error. */
  socketMessageBytes: 256 * KIB,
  /** A larger one is not even read, and closes its socket. */
  socketFrameBytes: 1024 * KIB,
  /** Between two heartbeat checks. */
  socketMessages: 1000,
  socketUnhandledBytes: 4096 * KIB,
  socketUnreadBytes: 4096 * KIB,
} as const;
