import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';

import { RecheckCard } from './recheck-card';
import { WorseningCard } from './worsening-card';

/** The open rechecks and the signs of worsening. Most patients have neither, and then this takes no room. */
export function FollowUpCards({ patient, now }: { patient: PatientSummary; now: number }): ReactElement {
  return (
    <>
      {patient.rechecks.map((recheck) => (
        <RecheckCard key={recheck.id} {...{ recheck, patient, now }} />
      ))}
      <WorseningCard patient={patient} />
    </>
  );
}
