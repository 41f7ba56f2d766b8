import type { AuditEvent } from '@telehf/domain/audit/schemas';
import { recentDate } from '@telehf/domain/wire';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Dialog } from '@/components/ui/dialog';
import { Paged } from '@/components/ui/paged';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, useIsDesk } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { CellText, type Column, Table, TableRow } from '@/components/ui/table';
import { type AuditTexts, auditTexts } from '@/lib/staff/audit-texts';
import { useAuditEventsInfiniteQuery } from '@/store/administration/endpoints';

import { AccountFilter, type Chosen } from './account-filter';

interface Filters {
  patient?: Chosen;
  user?: Chosen;
  day?: string;
}

const COLUMNS = [
  { name: 'time', width: 150, grows: 1 },
  { name: 'user', width: 180, grows: 2 },
  { name: 'action', width: 220, grows: 2 },
  { name: 'patient', width: 120, grows: 1 },
  { name: 'outcome', width: 90, grows: 1 },
] as const;

function Events({ events, onOpen }: { events: AuditEvent[]; onOpen(event: AuditEvent): void }): ReactElement {
  const { t } = useTranslation();
  const columns: Column<keyof AuditTexts>[] = COLUMNS.map((column) => ({
    ...column,
    title: t(`audit.columns.${column.name}`),
  }));
  const isDesk = useIsDesk();
  const rows = events.map((event) => {
    const { time, user, action, patient, outcome } = auditTexts(event);
    const onPress = (): void => onOpen(event);
    const detail = [time, user, patient, outcome].filter(Boolean).join(' · ');
    if (!isDesk) return <Row key={event.id} icon="clock" label={action} detail={detail} onPress={onPress} />;
    const cell = (text: string): ReactElement => <CellText>{text}</CellText>;
    const cells = {
      time: cell(time),
      user: cell(user),
      action: cell(action),
      patient: cell(patient),
      outcome: cell(outcome),
    };
    return <TableRow key={event.id} columns={columns} cells={cells} onPress={onPress} />;
  });
  return isDesk ? (
    <Table label={t('audit.title')} columns={columns}>
      {rows}
    </Table>
  ) : (
    <RowGroup>{rows}</RowGroup>
  );
}

/** Also the way to filter by an erased patient or a token of the feed, which have no account to choose. */
function EventDialog({ event, onClose }: { event: AuditEvent; onClose(narrowed?: Filters): void }): ReactElement {
  const { t } = useTranslation();
  const texts = auditTexts(event);
  const user = { id: event.actor.id, label: event.actor.user_id };
  const patient = event.patient_id && { id: event.patient_id, label: texts.patient };
  return (
    <Dialog title={texts.action} onClose={() => onClose()}>
      <DetailLine icon="clock">{texts.time}</DetailLine>
      <DetailLine icon="user">{texts.user}</DetailLine>
      <DetailLine icon="hash">{`${event.action} · ${texts.outcome} (${event.status})`}</DetailLine>
      {patient ? (
        <Button
          kind="secondary"
          icon="filter"
          label={t('audit.only', { name: patient.label })}
          onPress={() => onClose({ patient })}
        />
      ) : null}
      <Button
        kind="secondary"
        icon="filter"
        label={t('audit.only', { name: user.label })}
        onPress={() => onClose({ user })}
      />
      <Button kind="link" label={t('common.close')} onPress={() => onClose()} />
    </Dialog>
  );
}

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({});
  const [opened, setOpened] = useState<AuditEvent>();
  const { patient, user, day = '' } = filters;
  const narrow = (change?: Filters): void => setFilters({ ...filters, ...change });
  const query = useAuditEventsInfiniteQuery(
    // While a year is being typed, the field holds the years 2, 20 and 202.
    { query: { patient_id: patient?.id, actor_id: user?.id, day: recentDate.safeParse(day).data } },
    { refetchOnMountOrArgChange: true },
  );

  return (
    <Screen
      title={t('audit.title')}
      back={useIsDesk() ? undefined : 'Accounts'}
      column="full"
      needsConnection
      onRefresh={query.refetch}
    >
      <View className="flex-row flex-wrap items-end gap-3">
        {(['patient', 'user'] as const).map((kind) => (
          <View key={kind} className="grow basis-36">
            <AccountFilter kind={kind} chosen={filters[kind]} onChange={(chosen) => narrow({ [kind]: chosen })} />
          </View>
        ))}
        <View className="grow basis-36">
          <DateTimeField mode="date" label={t('audit.day')} value={day} onChange={(typed) => narrow({ day: typed })} />
        </View>
        <Button
          kind="secondary"
          label={t('audit.clear')}
          disabled={!patient && !user && !day}
          onPress={() => setFilters({})}
        />
      </View>
      <Paged
        query={{ ...query, data: query.currentData }}
        empty={<EmptyState icon="search" title={t('audit.none')} hint={t('audit.noneHint')} />}
      >
        {(events) => <Events events={events} onOpen={setOpened} />}
      </Paged>
      {opened && (
        <EventDialog
          event={opened}
          onClose={(narrowed) => {
            setOpened(undefined);
            narrow(narrowed);
          }}
        />
      )}
    </Screen>
  );
}
