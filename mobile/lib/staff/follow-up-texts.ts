import type { ClinicalFact, ClinicalFacts } from '@telehf/domain/clinical-summary/schemas';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { Recheck } from '@telehf/domain/triage/schemas';
import { toKilograms, toTenths } from '@telehf/domain/vitals/weight';
import type { WorseningSign } from '@telehf/domain/worsening/schemas';

import { formatDay, formatWeight } from '@/lib/format';
import { i18n } from '@/lib/i18n';

import { signedWeight } from './alert-texts';

export const NYHA_NUMERALS = ['I', 'II', 'III', 'IV'];

export function gainText(from: number, to: number): string {
  return signedWeight(toKilograms(toTenths(to) - toTenths(from)));
}

/** "+3.6 kg over the usual 80.0 kg". */
export function signText(sign: WorseningSign): string {
  if (sign.reason === 'wellbeing') {
    if (sign.days === 1) return i18n.t('followUp.signs.veryBad');
    return i18n.t(sign.wellbeing === 1 ? 'followUp.signs.badThenVeryBad' : 'followUp.signs.badTwice');
  }
  const figures = {
    gain: gainText(sign.baseline_kg, sign.weight_kg),
    from: formatWeight(toKilograms(toTenths(sign.baseline_kg))),
    to: formatWeight(sign.weight_kg),
  };
  return sign.reason === 'weight_trend'
    ? i18n.t('followUp.signs.weight_trend', figures)
    : i18n.t('followUp.signs.weight_3_days', { ...figures, span: i18n.t('staff.span.days', { count: sign.days }) });
}

/** "Recheck: Tomorrow · Weight gain". */
export function recheckText({ due_on, alert_kind }: Recheck, now: number): string {
  return `${i18n.t('followUp.recheckOn', { day: formatDay(due_on, now) })} · ${i18n.t(`staff.kinds.${alert_kind}`)}`;
}

/** For a row of the list: the next recheck, and each sign of worsening in words and figures. */
export function followUpLines({ rechecks, worsening_signs }: PatientSummary, now: number): string[] {
  return [...rechecks.slice(0, 1).map((recheck) => recheckText(recheck, now)), ...worsening_signs.map(signText)];
}

/** Empty where the fact is not known. */
export function factText(fact: ClinicalFact, facts: ClinicalFacts): string {
  const { heart_failure_type: type, nyha_class: nyha, target_weight_kg: target } = facts;
  if (fact === 'heart_failure_type') return type ? i18n.t(`clinicalSummary.types.${type}`) : '';
  if (fact === 'nyha_class') return (nyha && NYHA_NUMERALS[nyha - 1]) || '';
  if (fact === 'target_weight_kg') return target ? formatWeight(target) : '';
  return facts[fact];
}

/** "HFrEF · NYHA II · Target weight 78.0 kg", or what is known of that. */
export function headlineText(facts: ClinicalFacts): string {
  const [nyha, target] = [factText('nyha_class', facts), factText('target_weight_kg', facts)];
  return [
    factText('heart_failure_type', facts),
    nyha && `NYHA\u00A0${nyha}`,
    target && `${i18n.t('clinicalSummary.facts.target_weight_kg')} ${target}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
