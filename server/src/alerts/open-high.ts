import { expressionBuilder, sql } from 'kysely';

import type { Tables } from '../db/tables';

/** With a literal, since a parameter would rule out the partial index. */
export const isOpenAndHigh = expressionBuilder<Tables, 'alerts'>().and({
  'alerts.status': sql.lit('open' as const),
  'alerts.severity': 'high',
});
