import type { AlertCount } from '@telehf/domain/attention/schemas';

/** A further alert, or a new trigger of an open one. The count alone would miss one that arrives as another is handled. */
export function isNewerThan(count: AlertCount, earlier: AlertCount): boolean {
  return count.open_high > earlier.open_high || (count.last_triggered_at ?? '') > (earlier.last_triggered_at ?? '');
}
