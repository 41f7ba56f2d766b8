import type { Alert } from '@telehf/domain/alerts/schemas';

interface Row {
  id: string;
  alerts: readonly Pick<Alert, 'id' | 'patient_id' | 'status' | 'severity'>[];
}

/**
 * The open alert to review after `handled`: a high one before any low one. Among equals it is the same patient's,
 * then the next down the list as it stood, so that two specialists who start apart stay apart.
 */
export function nextAlert(
  rows: readonly Row[],
  handled?: { alert: Pick<Alert, 'id' | 'patient_id'>; listed: readonly string[] },
): string | undefined {
  const own = handled?.alert.patient_id ?? '';
  const listed = handled?.listed ?? [];
  const ahead = [own, ...listed.slice(listed.indexOf(own) + 1)];
  const distance = (patientId: string): number => (ahead.includes(patientId) ? ahead.indexOf(patientId) : ahead.length);
  const open = rows
    .flatMap((row) => row.alerts)
    .filter(({ id, status }) => status === 'open' && id !== handled?.alert.id)
    .sort((a, b) => distance(a.patient_id) - distance(b.patient_id));
  return (open.find(({ severity }) => severity === 'high') ?? open[0])?.id;
}
