import type { AlertKind, AlertSummary, AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { PatientLabel } from '@telehf/domain/patients/people';
import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import type { VitalValues } from '@telehf/domain/vitals/values';
import { toKilograms, toTenths } from '@telehf/domain/vitals/weight';

import { formatNumber, formatShortDate, formatWeight } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { type MeasureName, measureText, measureWithUnit } from '@/lib/vitals/measures';

/** The chart that explains each kind. */
export const MEASURE_OF: Record<AlertKind, MeasureName> = {
  weight_gain: 'weight',
  bp_high: 'pressure',
  bp_low: 'pressure',
  pulse: 'pulse',
  spo2: 'spo2',
  questionnaire: 'weight',
  missing_data: 'weight',
};

export function patientTitle({ code, display_name }: PatientLabel): string {
  return display_name === code ? code : `${code} · ${display_name}`;
}

/** "5 min", "3 h" or "2 days". */
export function spanText(duration: number): string {
  if (duration < HOUR) return i18n.t('staff.span.minutes', { count: Math.max(1, Math.floor(duration / MINUTE)) });
  if (duration < DAY) return i18n.t('staff.span.hours', { count: Math.floor(duration / HOUR) });
  return i18n.t('staff.span.days', { count: Math.round(duration / DAY) });
}

/** For a column of a table, where German would otherwise decline its days. */
export function shortSpanText(duration: number): string {
  return duration < DAY ? spanText(duration) : i18n.t('console.days', { count: Math.round(duration / DAY) });
}

export function waitingText(since: string, now: number): string {
  return i18n.t('staff.waiting', { span: spanText(now - Date.parse(since)) });
}

export function signedWeight(kilograms: number): string {
  return `${kilograms < 0 ? '−' : kilograms > 0 ? '+' : '±'}${formatWeight(Math.abs(kilograms))}`;
}

function figuresOf({
  value,
  measured_at,
  baseline_value,
  baseline_at,
}: AlertTrigger): Record<'value' | 'gain' | 'span' | 'date', string> {
  return {
    value: formatNumber(value),
    gain: signedWeight(toKilograms(toTenths(value) - toTenths(baseline_value ?? value))),
    span: spanText(Date.parse(measured_at) - Date.parse(baseline_at ?? measured_at)),
    date: formatShortDate(measured_at),
  };
}

/** What was measured: "+2.4 kg in 2 days". */
export function triggerText(kind: AlertKind, trigger: AlertTrigger): string {
  return i18n.t(`staff.reasons.${kind}`, figuresOf(trigger));
}

/** The limit that a trigger broke, as it stood at the time. */
export function limitText(kind: AlertKind, { value, limit_value: limit, baseline_value }: AlertTrigger): string {
  if (kind === 'weight_gain') {
    const [from, to] = [formatWeight(baseline_value ?? value), formatWeight(value)];
    return i18n.t('staff.limits.gain', { from, to, limit: signedWeight(limit) });
  }
  if (kind === 'questionnaire') return i18n.t('staff.limits.score', { limit });
  if (kind === 'missing_data') return i18n.t('staff.limits.silence', { limit });
  return i18n.t(value > limit ? 'staff.limits.above' : 'staff.limits.below', { limit });
}

function marked(text: string, { reading_change: change }: AlertTrigger): string {
  return change ? `${text} (${i18n.t(`staff.changeMark.${change}`)})` : text;
}

/** An alert in one line, wherever it is summed up: "SpO₂ 72 % (corrected), latest 89". */
export function reasonText({ kind, trigger, worst_trigger: worst }: AlertSummary): string {
  if (!trigger) return i18n.t(`staff.kinds.${kind}`);
  if (!worst) return marked(triggerText(kind, trigger), trigger);
  const { gain, value } = figuresOf(trigger);
  return i18n.t('staff.worstAndLatest', {
    worst: marked(triggerText(kind, worst), worst),
    latest: marked(kind === 'weight_gain' ? gain : value, trigger),
  });
}

/** An entry in one line: "82.1 kg · 120/75 · 70 /min · 97 % · Good". */
export function valuesText(values: VitalValues, { withWellbeing = true } = {}): string {
  return [
    measureWithUnit('weight', values),
    measureText('pressure', values) ?? measureWithUnit('pressure', values),
    measureWithUnit('pulse', values),
    values.spo2 !== null && measureWithUnit('spo2', values),
    withWellbeing && measureText('wellbeing', values),
  ]
    .filter(Boolean)
    .join('\u00A0· ');
}
