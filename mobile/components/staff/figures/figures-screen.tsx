import { skipToken } from '@reduxjs/toolkit/query';
import {
  FIGURE_COLUMNS,
  FIGURE_GROUPS,
  type FigureColumn,
  type FigureGroup,
  type FigureName,
  figuresQuery,
  type ProgrammeFigures,
} from '@telehf/domain/figures/schemas';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { lastDays, periodError, PeriodFields } from '@/components/staff/period-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen, SettingsButton, useIsDesk } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-scale';
import { toLocalDate } from '@/lib/format';
import { useParams, useSetParams } from '@/lib/navigation';
import { saveFile } from '@/lib/platform/save-file';
import { useNow } from '@/store/device';
import { useFiguresQuery } from '@/store/figures/endpoints';
import { useAccount } from '@/store/session';

import { figuresCsv, figureText } from './table';

const HEADLINES = ['patients', 'reading_percent', 'high_median_minutes', 'readmissions'] as const;
const GROUPS = Object.keys(FIGURE_GROUPS) as FigureGroup[];
const COLUMN_WIDTH = 104;

interface GroupProps {
  group: FigureGroup;
  figures: ProgrammeFigures;
  columns: Record<FigureColumn, string>;
}

function GroupTable({ group, figures, columns }: GroupProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isCramped = useIsCramped();
  const title = t(`figures.groups.${group}`);
  const row = `flex-wrap gap-y-1 py-2 ${isCramped ? '' : 'flex-row items-center'}`;
  const head = isDesk ? 'flex-1' : 'w-full';
  const cell = isDesk ? { width: COLUMN_WIDTH } : !isCramped && ({ width: '33%' } as const);
  const names: readonly FigureName[] = FIGURE_GROUPS[group];
  return (
    <Card className="!py-1">
      <View role="table" aria-label={title}>
        <View role="row" className={row}>
          <View role="columnheader" className={head}>
            <Text variant="heading">{title}</Text>
          </View>
          {FIGURE_COLUMNS.map((column) => (
            <View key={column} role="columnheader" style={cell}>
              <Text variant="label" colour="muted" className="text-right">
                {columns[column]}
              </Text>
            </View>
          ))}
        </View>
        {names.map((name) => (
          <View key={name} role="row" className={`border-t border-line ${row}`}>
            <View role="rowheader" className={head}>
              <Text variant="strong">{t(`figures.names.${name}`)}</Text>
              <Text variant="small" colour="muted">
                {t(`figures.methods.${name}`)}
              </Text>
            </View>
            {FIGURE_COLUMNS.map((column) => (
              <View key={column} role="cell" style={cell}>
                <Text
                  variant={column === 'all' ? 'strong' : 'body'}
                  className="text-right"
                  style={{ fontVariant: ['tabular-nums'] }}
                >
                  {figureText(name, figures[column][name]) || '–'}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

export function FiguresScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { role, programme } = useAccount();
  const isDesk = useIsDesk();
  const address = useParams<'Figures'>();
  const setParams = useSetParams<'Figures'>();
  const usual = lastDays(30, now);
  const period = { from: address?.from ?? usual.from, to: address?.to ?? usual.to };
  const problem = periodError(figuresQuery, period);
  const {
    currentData: figures,
    error,
    refetch,
  } = useFiguresQuery(problem ? skipToken : { query: period }, { refetchOnMountOrArgChange: true });
  const columns = { all: t('figures.all'), ...programme.regions };

  function previous(startOf: (at: number) => Date, endOf: (at: number) => Date): typeof period {
    const within = startOf(now).getTime() - 1;
    return { from: toLocalDate(startOf(within).getTime()), to: toLocalDate(endOf(within).getTime()) };
  }
  const presets = [
    { label: t('vitals.days', { count: 30 }), value: usual },
    { label: t('figures.lastMonth'), value: previous(startOfMonth, endOfMonth) },
    { label: t('figures.lastQuarter'), value: previous(startOfQuarter, endOfQuarter) },
    { label: t('course.year'), value: lastDays(365, now) },
  ];
  const download = (
    <Button
      kind="secondary"
      icon="arrow-down"
      label={t('figures.download')}
      disabled={!figures}
      onPress={() =>
        figures && saveFile(`telehf-${period.from}-${period.to}.csv`, 'text/csv', figuresCsv(figures, period, columns))
      }
    />
  );

  return (
    <Screen
      title={t('figures.title')}
      back={role === 'admin' && !isDesk ? 'Accounts' : undefined}
      action={isDesk ? download : <SettingsButton />}
      onRefresh={problem ? undefined : refetch}
      column="full"
      needsConnection
    >
      <View className="w-full gap-3 self-center" style={{ maxWidth: 1120 }}>
        <Card>
          <PeriodFields presets={presets} value={period} error={problem} onChange={setParams} />
          {!isDesk && download}
        </Card>
        {!problem && (
          <Loaded query={{ data: figures, error, refetch }}>
            {(loaded) => (
              <>
                <View className="flex-row flex-wrap gap-3">
                  {HEADLINES.map((name) => (
                    <Card key={name} className="max-w-full grow basis-[160px]">
                      <View accessible>
                        <Text variant="value">{figureText(name, loaded.all[name]) || '–'}</Text>
                        <Text variant="small" colour="muted">
                          {t(`figures.names.${name}`)}
                        </Text>
                      </View>
                    </Card>
                  ))}
                </View>
                {GROUPS.map((group) => (
                  <GroupTable key={group} figures={loaded} {...{ group, columns }} />
                ))}
              </>
            )}
          </Loaded>
        )}
      </View>
    </Screen>
  );
}
