import type { AlertDetail } from '@telehf/domain/alerts/schemas';
import { type KeyboardEvent, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFontScale } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { useColours } from '@/constants/theme';
import { type ChartedCourse, type CourseDay, dayAfterKey } from '@/lib/charts/course';
import { chartText, readingsWith } from '@/lib/charts/summary';
import { MEASURE_OF } from '@/lib/staff/alert-texts';
import { MEASURE_NAMES, type MeasureName, MEASURES, measureText } from '@/lib/vitals/measures';

import { xOf } from './canvas';
import { ChartRow, LABEL_WIDTH } from './chart-row';
import { AXIS_HEIGHT, legendOf, LegendSymbol, MARKS_HEIGHT, MarksPlot, TimeAxis } from './marks';
import { MeasurePlot, PLOT_HEIGHTS } from './measure-plot';
import { dayTitle, eventText, readingText, ringedReadings } from './texts';

const LABELS_BESIDE_FROM = 400;
const MOST_LABEL_SCALE = 1.1;
const FLOATING = { width: 230, gap: 12, lines: 6 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

function MeasureLabel({ measure, day }: { measure: MeasureName; day: CourseDay }): ReactElement {
  const { t } = useTranslation();
  const reading = readingsWith(measure, day.readings).at(-1);
  return (
    <>
      <Text variant="small" colour="muted">
        {t(`vitals.measures.${measure}`)}
      </Text>
      <Text variant="value" colour={reading ? 'ink' : 'muted'}>
        {reading ? measureText(measure, reading) : '–'}
        <Text variant="small" colour="muted">
          {reading && ` ${MEASURES[measure].unit}`}
        </Text>
      </Text>
    </>
  );
}

/** What happened on the cursor's day. Where there is room it floats, if possible over the days before, so that what followed stays in view. */
function Happenings({ texts, beside }: { texts: string[]; beside?: { x: number; of: number } }): ReactElement {
  const { width, gap } = FLOATING;
  const left =
    beside &&
    (beside.x - width - gap >= LABEL_WIDTH ? beside.x - width - gap : Math.min(beside.x + 2 * gap, beside.of - width));
  return (
    <View
      className="gap-1 rounded-[12px] border border-outline bg-surface px-3 py-2"
      style={beside && { position: 'absolute', top: AXIS_HEIGHT + MARKS_HEIGHT, left, width, pointerEvents: 'none' }}
    >
      {texts.map((text, place) => (
        <Text key={place} variant="small" numberOfLines={beside && FLOATING.lines}>
          {text}
        </Text>
      ))}
    </View>
  );
}

interface StackedChartsProps {
  course: ChartedCourse;
  now: number;
  target: number | null | undefined;
  /** The alert under review. Its measure comes first, and all of its readings are ringed. */
  alert?: AlertDetail;
  /** Makes the charts taller where the screen has room. */
  stretch?: number;
  /** Stands at the top right. */
  children: ReactNode;
}

/** Every measure on one time axis, with one cursor. It rests on the last reading. */
export function StackedCharts({ course, now, target, alert, stretch = 1, children }: StackedChartsProps): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const [fullWidth, setFullWidth] = useState(0);
  const [hovered, setHovered] = useState<number>();
  const [chosenAt, setChosenAt] = useState<number>();
  const isLabelAbove = useFontScale() > MOST_LABEL_SCALE || fullWidth < LABELS_BESIDE_FROM;
  const width = fullWidth - (isLabelAbove ? 0 : LABEL_WIDTH);
  const stack = useMemo(() => ({ course, width, colours }), [course, width, colours]);
  const ringed = useMemo(() => ringedReadings(course, alert), [course, alert]);

  const { days } = course;
  const indexAt = (at = NaN): number => days.findIndex(({ from, to }) => at >= from && at < to);
  const places = [hovered ?? -1, indexAt(chosenAt), indexAt(course.readings.at(-1)?.at), days.length - 1];
  const index = places.find((place) => days[place]) ?? 0;
  const day = days[index] ?? { ...course, events: [] };
  const isMoved = hovered !== undefined || indexAt(chosenAt) >= 0;

  function choose(next: number | undefined): void {
    setHovered(undefined);
    if (next !== undefined) setChosenAt(days[next]?.from);
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && isMoved) {
      event.preventDefault();
      event.stopPropagation();
      setHovered(undefined);
      setChosenAt(undefined);
    }
    const next = dayAfterKey(event.key, index, days);
    if (next === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    choose(next);
  }

  const row = { stack, isLabelAbove, cursor: { day, onHover: setHovered, onChoose: choose } };
  const first = alert ? MEASURE_OF[alert.kind] : 'weight';
  const happenings = [...day.readings.slice(0, -1).map(readingText), ...day.events.map(eventText)];
  const legend = legendOf(course, { target: Boolean(target), triggered: Object.keys(ringed).length > 0 });

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" className="grow basis-[200px]">
          {dayTitle(day, now)}
        </Text>
        {children}
      </View>
      <View
        tabIndex={-1}
        {...{ onKeyDown }}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setFullWidth(nativeEvent.layout.width)}
        className="overflow-hidden"
      >
        <ChartRow
          {...row}
          height={AXIS_HEIGHT}
          label={null}
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('course.cursor')}
          aria-valuemin={1}
          aria-valuemax={days.length}
          aria-valuenow={index + 1}
          aria-valuetext={[dayTitle(day, now), ...day.readings.slice(-1).map(readingText), ...happenings].join('. ')}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent }) =>
            choose(dayAfterKey(nativeEvent.actionName === 'increment' ? 'ArrowRight' : 'ArrowLeft', index, days))
          }
        >
          {width > 0 && <TimeAxis stack={stack} />}
        </ChartRow>
        <ChartRow
          {...row}
          height={MARKS_HEIGHT}
          label={
            <Text variant="small" colour="muted">
              {t('course.events')}
            </Text>
          }
        >
          {width > 0 && <MarksPlot stack={stack} />}
        </ChartRow>
        {[first, ...MEASURE_NAMES.filter((name) => name !== first)].map((measure) => {
          const height = Math.round(PLOT_HEIGHTS[measure] * stretch);
          return (
            <ChartRow
              key={measure}
              {...row}
              height={height}
              label={<MeasureLabel measure={measure} day={day} />}
              accessible
              role="img"
              aria-label={chartText(measure, course.readings, days.length)}
            >
              {width > 0 && <MeasurePlot {...{ stack, measure, height, target }} ringedIds={ringed[measure]} />}
            </ChartRow>
          );
        })}
        {isMoved && happenings.length > 0 && (
          <Happenings
            texts={happenings}
            beside={isLabelAbove ? undefined : { x: LABEL_WIDTH + xOf(stack, day.from), of: fullWidth }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {legend.map((name) => (
          <View key={name} className="max-w-full flex-row items-center gap-1">
            <LegendSymbol name={name} colours={colours} />
            <Text variant="small" colour="muted">
              {t(`course.legend.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" colour="muted">
        {t(isLabelAbove ? 'course.touchHint' : 'course.hint')}
      </Text>
    </>
  );
}
