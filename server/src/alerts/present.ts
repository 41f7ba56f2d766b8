import type { Alert } from '@telehf/domain/alerts/schemas';
import { toInstant } from '@telehf/domain/time';

import type { AlertRow } from '../db/tables/alerts';

export function presentAlert(row: AlertRow): Alert {
  return { ...row, created_at: toInstant(row.created_at), triggered_at: toInstant(row.triggered_at) };
}
