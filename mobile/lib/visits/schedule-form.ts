import { toInstant } from '@telehf/domain/time';
import { typedNumber } from '@telehf/domain/typed-number';
import { DURATION_MIN, scheduleBody } from '@telehf/domain/visits/schemas';
import * as z from 'zod';

import { fromLocal } from '@/lib/format';

export const typedDuration = typedNumber({ ...DURATION_MIN, decimals: 0, units: ['min'] });

/** For a new visit, which has `weeks`, and for a move, which has `following`. */
export const scheduleForm = z
  .object({
    date: z.iso.date(),
    time: z.iso.time(),
    duration_min: typedDuration,
    weeks: scheduleBody.shape.weeks.unwrap(),
    following: z.boolean(),
  })
  .transform(({ date, time, ...rest }) => ({ ...rest, starts_at: toInstant(fromLocal(date, time)) }));
