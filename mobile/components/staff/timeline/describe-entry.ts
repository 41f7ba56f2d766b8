import type { NoteKind } from '@telehf/domain/notes/schemas';
import { differ } from '@telehf/domain/sync/phone-clock';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';

import { describeProgress } from '@/components/contact/instruction-progress';
import { periodText } from '@/components/hospital-stays/stay-status';
import { LOOKS } from '@/components/staff/status-pills';
import type { Look } from '@/components/ui/pill';
import { formatDate, formatNumber, formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { reasonText } from '@/lib/staff/alert-texts';
import { factText, signText } from '@/lib/staff/follow-up-texts';

const NOTE_ICONS: Record<NoteKind, Look['icon']> = {
  phone: 'phone',
  not_reached: 'phone-off',
  medication: 'package',
  doctor_informed: 'briefcase',
  other: 'message-square',
};

interface Description extends Look {
  title: string;
  /** What the programme knows about it, apart from what a person wrote. */
  detail?: string | null;
}

function recheckDetail(day: string | null): string | null {
  return day && i18n.t('followUp.recheckOn', { day: formatDate(day) });
}

export function describeEntry(entry: TimelineEntry): Description {
  const { t } = i18n;
  switch (entry.type) {
    case 'note':
      return { tone: 'info', icon: NOTE_ICONS[entry.kind], title: t(`timeline.noteKinds.${entry.kind}`) };
    case 'alert': {
      const { severity, kind } = entry.alert;
      const title = t(`timeline.raised.${severity}`, { kind: t(`staff.kinds.${kind}`) });
      return { ...LOOKS[severity], title, detail: reasonText(entry.alert) };
    }
    case 'alert_step': {
      const status = entry.status === 'open' ? 'closed' : entry.status;
      const handOver = entry.assistant && t('timeline.taskFor', { name: entry.assistant.display_name });
      const title = `${t(`staff.status.${status}`)}: ${t(`staff.kinds.${entry.kind}`)}`;
      const detail = entry.by ? (handOver ?? recheckDetail(entry.recheck_on)) : t('staff.review.closedByReading');
      return { ...LOOKS[status], title, detail };
    }
    case 'recheck': {
      const title = t('timeline.rechecked', { kind: t(`staff.kinds.${entry.kind}`) });
      return { tone: 'success', icon: 'eye', title, detail: recheckDetail(entry.recheck_on) };
    }
    case 'task': {
      const detail = t('tasks.due', { day: formatDate(entry.due_on) });
      return { tone: 'neutral', icon: 'square', title: t(`tasks.kinds.${entry.kind}`), detail };
    }
    case 'task_closed': {
      const detail = entry.task_text || t(`tasks.kinds.${entry.kind}`);
      return { tone: 'success', icon: 'check-square', title: t('tasks.completed'), detail };
    }
    case 'visit': {
      const title = `${t(entry.by_phone ? 'timeline.visitByPhone' : 'timeline.visit')}: ${t(`visits.status.${entry.status}`)}`;
      return { tone: 'neutral', icon: entry.by_phone ? 'phone' : 'video', title };
    }
    case 'visit_addendum':
      return { tone: 'neutral', icon: 'video', title: t('timeline.addendum', { day: formatDate(entry.visit_at) }) };
    case 'call_request': {
      const isLate = differ(Date.parse(entry.at), Date.parse(entry.received_at));
      const detail = isLate
        ? t('timeline.arrivedLater', { day: formatDate(entry.received_at), time: formatTime(entry.received_at) })
        : undefined;
      return { tone: 'warning', icon: 'phone', title: t('tasks.kinds.call_request'), detail };
    }
    case 'instruction': {
      const detail = describeProgress(entry.instruction).label;
      return { tone: 'info', icon: 'message-square', title: t('timeline.instruction'), detail };
    }
    case 'hospital_stay':
      return { tone: 'warning', icon: 'activity', title: t('hospitalStays.stay'), detail: periodText(entry.stay) };
    case 'limit': {
      const decimals = entry.field === 'weight_gain_3d_kg' ? 1 : 0;
      const [from, to] = [entry.old_value, entry.new_value].map((value) => formatNumber(value, decimals));
      const detail = t('staff.thresholds.change', { field: t(`staff.thresholds.fields.${entry.field}`), from, to });
      return { tone: 'neutral', icon: 'sliders', title: t('timeline.limitChanged'), detail };
    }
    case 'clinical_summary': {
      const lines = entry.changed.map(
        (fact) => `${t(`clinicalSummary.facts.${fact}`)}: ${factText(fact, entry.summary) || '–'}`,
      );
      const isFirst = entry.summary.revision === 1;
      const title = t(isFirst ? 'timeline.summaryWritten' : 'timeline.summaryChanged');
      return { tone: 'neutral', icon: 'clipboard', title, detail: lines.join(isFirst ? ' · ' : '\n') };
    }
    case 'worsening_seen':
      return { tone: 'neutral', icon: 'eye', title: t('timeline.seen'), detail: entry.signs.map(signText).join('\n') };
  }
}
