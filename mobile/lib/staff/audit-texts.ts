import { type AuditEvent, UNANSWERED } from '@telehf/domain/audit/schemas';

import { formatDate, formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export type AuditTexts = Record<'time' | 'user' | 'action' | 'patient' | 'outcome', string>;

/** Named by the last part of its path that has a text, so a new call needs none of its own. */
function actionText(action: string): string {
  const subjects: Record<string, string> = i18n.t('audit.subjects', { returnObjects: true });
  const named = action.split('/').flatMap((part) => subjects[part] ?? []);
  return i18n.t(/^(GET|HEAD) /.test(action) ? 'audit.read' : 'audit.wrote', { subject: named.pop() ?? action });
}

function outcomeOf(status: number): 'done' | 'refused' | 'unknown' {
  if (status === UNANSWERED || status >= 500) return 'unknown';
  return status < 400 ? 'done' : 'refused';
}

export function auditTexts({ at, actor, action, patient_id, patient_code, status }: AuditEvent): AuditTexts {
  return {
    time: `${formatDate(at)}, ${formatTime(at)}`,
    user: `${actor.display_name} (${actor.user_id})`,
    action: actionText(action),
    patient: patient_code ?? (patient_id ? i18n.t('audit.erasedPatient') : ''),
    outcome: i18n.t(`audit.outcomes.${outcomeOf(status)}`),
  };
}
