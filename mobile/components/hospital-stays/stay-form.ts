import { type HospitalStay, hospitalStayFacts } from '@telehf/domain/hospital-stays/schemas';
import { problem } from '@telehf/domain/wire';
import * as z from 'zod';

export const CAUSES = ['yes', 'no', 'unknown'] as const;

export function causeOf({ for_heart_failure }: HospitalStay): (typeof CAUSES)[number] {
  if (for_heart_failure === null) return 'unknown';
  return for_heart_failure ? 'yes' : 'no';
}

function incomplete(field: string): ReturnType<typeof problem> {
  return problem('incomplete_date', 'Needs a day, a month and a year', field);
}

/** A browser reports a half-typed date as empty. So no date in view is optional, or it would be saved as none. */
export const stayForm = z
  .object({
    admitted_on: z.string(),
    is_discharged: z.boolean(),
    expected_until: z.string(),
    discharged_on: z.string(),
    cause: z.enum(CAUSES),
  })
  .refine((typed) => typed.admitted_on, incomplete('admitted_on'))
  .refine((typed) => typed.is_discharged || typed.expected_until, incomplete('expected_until'))
  .refine((typed) => !typed.is_discharged || typed.discharged_on, incomplete('discharged_on'))
  .transform((typed): z.input<typeof hospitalStayFacts> => ({
    admitted_on: typed.admitted_on,
    expected_until: typed.is_discharged ? null : typed.expected_until,
    discharged_on: typed.is_discharged ? typed.discharged_on : null,
    for_heart_failure: typed.cause === 'unknown' ? null : typed.cause === 'yes',
  }))
  .pipe(hospitalStayFacts);

export function typedStay(stay: HospitalStay | undefined, today: string): z.input<typeof stayForm> {
  return {
    admitted_on: stay?.admitted_on ?? today,
    is_discharged: stay?.status === 'discharged',
    expected_until: stay?.expected_until ?? '',
    discharged_on: stay?.discharged_on ?? '',
    cause: stay ? causeOf(stay) : 'unknown',
  };
}
