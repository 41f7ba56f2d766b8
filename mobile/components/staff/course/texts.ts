import type { AlertKind, AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';

import { describeEntry } from '@/components/staff/timeline/describe-entry';
import type { ChartedCourse, CourseDay, Reading } from '@/lib/charts/course';
import { formatDay, formatDayAndTime, formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { MEASURE_OF, valuesText } from '@/lib/staff/alert-texts';
import type { MeasureName } from '@/lib/vitals/measures';

export function eventText(event: TimelineEntry): string {
  const { title, detail } = describeEntry(event);
  return [title, detail, event.text].filter(Boolean).join(' · ');
}

export function dayTitle({ from, readings }: CourseDay, now: number): string {
  const last = readings.at(-1);
  return last ? formatDayAndTime(last.at, now) : `${formatDay(from, now)} · ${i18n.t('course.noReading')}`;
}

export function readingText(reading: Reading): string {
  return `${formatTime(reading.at)} · ${valuesText(reading)}`;
}

/** By measure, the ids of the readings that triggered an alert on it. */
export function ringedReadings(
  course: ChartedCourse,
  reviewed?: { kind: AlertKind; triggers: readonly AlertTrigger[] },
): Partial<Record<MeasureName, Set<string>>> {
  const raised = course.marks
    .filter((mark) => mark.type === 'alert')
    .map(({ alert: { kind, trigger, worst_trigger } }) => ({ kind, triggers: [trigger, worst_trigger] }));
  const ringed: Partial<Record<MeasureName, Set<string>>> = {};
  for (const { kind, triggers } of reviewed ? [...raised, reviewed] : raised) {
    for (const { id } of course.readings.filter((reading) => triggers.some((one) => one?.source_id === reading.id)))
      (ringed[MEASURE_OF[kind]] ??= new Set()).add(id);
  }
  return ringed;
}
