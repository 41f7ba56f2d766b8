import * as z from 'zod';

import { id, instant } from '../wire';
import { listedAccount } from './schemas';

export const restoreReview = z.object({
  backup_made_at: instant,
  restored_at: instant,
  waiting: z.array(listedAccount).describe('The staff who cannot sign in until they are confirmed'),
});
export type RestoreReview = z.infer<typeof restoreReview>;

/** Null unless a restore waits for an administrator. */
export const restoreReviewReply = z.object({ review: restoreReview.nullable() });

export const confirmAccountsBody = z.object({ account_ids: z.array(id).min(1).max(10_000) });
