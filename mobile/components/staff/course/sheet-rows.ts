import type { TimelineEntry } from '@telehf/domain/timeline/schemas';

import { periodText } from '@/components/hospital-stays/stay-status';
import type { ChartedCourse, Event } from '@/lib/charts/course';
import { i18n } from '@/lib/i18n';
import { reasonText } from '@/lib/staff/alert-texts';

/** What the page holds besides its fixed parts, and the letters that safely go on a line of each kind. */
const FREE_LINES = 26;
const LETTERS = { fact: 100, what: 33, done: 66 };
const MOST_LINES_OF_A_ROW = 4;
const SMALL_PRINT = { fromLines: 10, scale: 0.8 };

interface SheetRow {
  id: string;
  at: number;
  what: string;
  done: string;
  /** Where not all fit, the lowest are kept. */
  rank: number;
}

function whatWasDone({ id }: Event<'alert'>, events: readonly TimelineEntry[]): string {
  const steps = events.filter((event) => event.type === 'alert_step').filter((step) => step.id === id);
  const texts = steps.map(({ status, by, text }) =>
    by && status !== 'open' ? `${i18n.t(`staff.status.${status}`)}: ${text}` : i18n.t('staff.review.closedByReading'),
  );
  return texts.join(' → ') || i18n.t('course.sheet.stillOpen');
}

/** The period's stays, changes of medication and alerts. */
export function sheetRows({ marks, stays }: ChartedCourse, events: readonly TimelineEntry[]): SheetRow[] {
  const { t } = i18n;
  const admissions = stays.map(({ from, event: { id, stay } }) => {
    const what = t(stay.for_heart_failure ? 'course.sheet.stayForHeartFailure' : 'hospitalStays.stay');
    return { id, at: from, what, done: periodText(stay), rank: 0 };
  });
  const others = marks.flatMap((mark) => {
    const row = { id: mark.id, at: Date.parse(mark.at) };
    if (mark.type === 'visit') return [];
    if (mark.type === 'note') {
      // An amendment may correct a dose, so the latest comes first, where no shortening reaches it.
      const amendments = mark.amendments.map(({ text }) => `${t('timeline.amendment')}: ${text}`).reverse();
      return {
        ...row,
        what: t('timeline.noteKinds.medication'),
        done: [...amendments, mark.text].join(' · '),
        rank: 0,
      };
    }
    const { severity, status } = mark.alert;
    const what = `${t(`course.legend.${severity}`)}: ${reasonText(mark.alert)}`;
    return { ...row, what, done: whatWasDone(mark, events), rank: status === 'open' ? 0 : severity === 'high' ? 1 : 2 };
  });
  return [...admissions, ...others];
}

/** The rows that fit below `facts`, newest first, each with the lines that it may take. Long facts are set smaller, never cut. */
export function fitOnSheet(
  rows: readonly SheetRow[],
  facts: readonly string[],
): { shown: (SheetRow & { lines: number })[]; factScale: number } {
  const linesAt = (scale: number): number =>
    facts.reduce((sum, fact) => sum + Math.ceil((fact.length * scale) / LETTERS.fact) * scale, 0);
  const factScale = linesAt(1) < SMALL_PRINT.fromLines ? 1 : SMALL_PRINT.scale;
  let free = FREE_LINES - linesAt(factScale);
  const shown = [...rows]
    .sort((a, b) => a.rank - b.rank || b.at - a.at)
    .map((row) => {
      const needed = Math.max(row.what.length / LETTERS.what, row.done.length / LETTERS.done);
      return { ...row, lines: Math.min(MOST_LINES_OF_A_ROW, Math.ceil(needed)) };
    })
    .filter(({ lines }) => (free -= lines) >= 0)
    .sort((a, b) => b.at - a.at);
  return { shown, factScale };
}
