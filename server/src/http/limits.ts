import { SECOND } from '@telehf/domain/time';

const KIB = 1024;

/** Stated in docs/api.md. */
export const LIMITS = {
  bodyBytes: 1024 * KIB,
  /** For a request to arrive in full. */
  requestTime: 60 * SECOND,
  /** For the requests in progress when the server is told to stop. */
  shutdownTime: 10 * SECOND,
  failedSignInsPerMinute: 300,
  /** A larger message is answered with an error. */
  socketMessageBytes: 256 * KIB,
  /** A larger one is not even read, and closes its socket. */
  socketFrameBytes: 1024 * KIB,
  /** Between two heartbeat checks. */
  socketMessages: 1000,
  socketUnhandledBytes: 4096 * KIB,
  socketUnreadBytes: 4096 * KIB,
} as const;
