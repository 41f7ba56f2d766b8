import { toInstant } from '@telehf/domain/time';
import { RESTORE_ID_HEADER, SERVER_TIME_HEADER } from '@telehf/domain/wire';

import type { HttpContext } from './context';

/** For data. The browser app's files replace the content policy and the caching. */
const FIXED_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  // Browsers ignore it over plain http, so the demo on loopback is unaffected.
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export const BROWSER_APP_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "object-src 'none'",
    "frame-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'cross-origin-opener-policy': 'same-origin',
  'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
};

/** Every answer carries these. Without the time, the app takes an answer for a captive portal's. */
export function answerHeaders({ clock, restoreId }: HttpContext): Record<string, string> {
  return { ...FIXED_HEADERS, [SERVER_TIME_HEADER]: toInstant(clock.now()), [RESTORE_ID_HEADER]: restoreId };
}
