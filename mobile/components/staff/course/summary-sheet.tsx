import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { Course } from '@telehf/domain/timeline/course';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import palette from '@/constants/palette.json';
import type { Colours } from '@/constants/theme';
import { chartCourse } from '@/lib/charts/course';
import { extremesOf } from '@/lib/charts/summary';
import { formatDate, formatTime, formatWeight } from '@/lib/format';
import { patientTitle } from '@/lib/staff/alert-texts';
import { headlineText } from '@/lib/staff/follow-up-texts';
import { MEASURE_NAMES, measureText, measureWithUnit } from '@/lib/vitals/measures';
import { useAccount } from '@/store/session';

import { legendOf, LegendSymbol, MarksPlot, TimeAxis } from './marks';
import { MeasurePlot, PLOT_HEIGHTS } from './measure-plot';
import { fitOnSheet, sheetRows } from './sheet-rows';
import { ringedReadings } from './texts';

/** With the labels beside it, the 180 mm between an A4 page's margins. */
const PLOT_WIDTH = 548;
const PLOT_SCALE = 0.85;
const INK = '#000000';
const ON_PAPER: Colours = {
  ...palette.light,
  ...palette.call,
  ...{ primary: INK, danger: INK, warning: INK, link: INK, ink: INK, muted: INK, outline: '#555555', line: '#C8C8C8' },
};

/** Not in the app's style sheet, which patients download too. */
const STYLE = `
.sheet { width: 180mm; font-size: 8.5pt; line-height: 11pt }
.sheet h1 { font-size: 15pt; line-height: 19pt; font-weight: 700 }
.sheet h2 { margin-top: 7pt; font-size: 10pt; line-height: 14pt; font-weight: 700 }
.sheet b { font-weight: 700 }
.sheet svg { display: block }
.sheet .ends { display: flex; justify-content: space-between; gap: 12pt }
.sheet .row { display: flex; align-items: center; border-top: 0.5pt solid #888 }
.sheet .row > :first-child { flex: 1 }
.sheet .legend { padding-top: 3pt; border-top: 0.5pt solid #888; display: flex; flex-wrap: wrap; column-gap: 8pt }
.sheet .legend > * { display: flex; align-items: center; gap: 2pt }
.sheet .event { display: grid; grid-template-columns: 21mm 58mm 1fr; column-gap: 6pt; border-top: 0.5pt solid #bbb }
.sheet .clamped { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden }
.sheet footer { margin-top: 6pt; padding-top: 3pt; border-top: 0.5pt solid #888; font-size: 7.5pt }`;

function Fact({ name, children }: { name: string; children: ReactNode }): ReactElement | null {
  return children ? (
    <p>
      <b>{name}:</b> {children}
    </p>
  ) : null;
}

const joined = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** One A4 page in black and grey, for the family doctor or the hospital. */
export function SummarySheet({
  patient,
  data,
  now,
}: {
  patient: PatientDetail;
  data: Course;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { programme, display_name: name } = useAccount();
  const { clinical_summary: summary, thresholds } = patient;
  const course = chartCourse(data, thresholds);
  const stack = { course, width: PLOT_WIDTH, colours: ON_PAPER };
  const ringed = ringedReadings(course);
  const target = summary?.target_weight_kg;
  const medication = summary?.medication.replace(/\s*\n\s*/g, '; ') ?? '';
  const doctor = joined(summary?.family_doctor, summary?.family_doctor_phone);
  const relative = joined(summary?.relative, summary?.relative_phone);
  const rows = sheetRows(course, data.events);
  const { shown, factScale } = fitOnSheet(rows, [medication, doctor, relative]);
  const readingDays = course.days.filter((day) => day.readings.length > 0).length;

  return (
    <div className="sheet">
      <style>{STYLE}</style>
      <div className="ends">
        <b>{t('course.sheet.title')}</b>
        <span>{joined(programme.name, programme.phone)}</span>
      </div>
      <h1>{patientTitle(patient)}</h1>
      <p>
        {joined(
          summary && headlineText(summary),
          t('staff.patient.diagnosed', {
            date: formatDate(patient.diagnosis_date),
            name: patient.diagnosing_specialist.display_name,
          }),
          patient.phone,
        )}
      </p>
      <div style={{ zoom: factScale }}>
        <Fact name={t('course.sheet.medication', { date: summary && formatDate(summary.changed_at) })}>
          {medication}
        </Fact>
        <Fact name={t('clinicalSummary.facts.family_doctor')}>{doctor}</Fact>
        <Fact name={t('clinicalSummary.facts.relative')}>{relative}</Fact>
      </div>
      <Fact name={t('course.sheet.limits')}>
        {t('course.sheet.limitValues', { ...thresholds, gain: formatWeight(thresholds.weight_gain_3d_kg) })}
      </Fact>

      <h2 className="ends">
        <span>{`${formatDate(course.from)} – ${formatDate(data.until)}`}</span>
        <span>{t('course.sheet.readingDays', { readingDays, days: data.days })}</span>
      </h2>
      <div className="row">
        <span />
        <TimeAxis stack={stack} />
      </div>
      <div className="row">
        <b>{t('course.events')}</b>
        <MarksPlot stack={stack} />
      </div>
      {MEASURE_NAMES.map((measure) => {
        const extremes = extremesOf(measure, course.readings);
        return (
          <div key={measure} className="row">
            <div>
              <b>{t(`vitals.measures.${measure}`)}</b>
              {extremes && <p>{t('vitals.last', { value: measureWithUnit(measure, extremes.latest) })}</p>}
              {extremes && (
                <p>{`${measureText(measure, extremes.lowest)} – ${measureText(measure, extremes.highest)}`}</p>
              )}
            </div>
            <MeasurePlot
              {...{ stack, measure, target }}
              height={PLOT_HEIGHTS[measure] * PLOT_SCALE}
              ringedIds={ringed[measure]}
            />
          </div>
        );
      })}
      <div className="legend">
        {legendOf(course, { target: Boolean(target), triggered: Object.keys(ringed).length > 0 }).map((symbol) => (
          <span key={symbol}>
            <LegendSymbol name={symbol} colours={ON_PAPER} />
            {t(`course.legend.${symbol}`)}
          </span>
        ))}
      </div>

      <h2>{t('course.sheet.events')}</h2>
      {rows.length === 0 && <p>{t('course.sheet.noEvents')}</p>}
      {shown.map(({ id, at, what, done, lines }) => (
        <div key={id} className="event">
          <span>{formatDate(at)}</span>
          <b className="clamped" style={{ WebkitLineClamp: lines }}>
            {what}
          </b>
          <span className="clamped" style={{ WebkitLineClamp: lines }}>
            {done}
          </span>
        </div>
      ))}
      {shown.length < rows.length && <b>{t('course.sheet.leftOut', { shown: shown.length, all: rows.length })}</b>}
      <footer>
        {joined(
          t('course.sheet.printed', { date: formatDate(now), time: formatTime(now), name }),
          t('course.sheet.caution'),
          data.is_cut ? t('course.cut') : null,
        )}
      </footer>
    </div>
  );
}
