import type { PatientLabel } from '@telehf/domain/patients/people';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { DialogButton } from '@/components/ui/form-dialog';
import { RoundIcon } from '@/components/ui/icon';
import { Paged } from '@/components/ui/paged';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-scale';
import { formatDayAndTime } from '@/lib/format';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useTimelineInfiniteQuery } from '@/store/timeline/endpoints';

import { describeEntry } from './describe-entry';
import { AmendDialog, NoteDialog, type NoteOrigin } from './note-dialogs';

function Entry({ entry, now, mayWrite }: { entry: TimelineEntry; now: number; mayWrite: boolean }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { icon, tone, title, detail } = describeEntry(entry);
  const signature = ({ at, by }: Pick<TimelineEntry, 'at' | 'by'>): string =>
    [formatDayAndTime(at, now), by?.display_name].filter(Boolean).join(' · ');
  return (
    <View role="article" aria-label={title} className="flex-row gap-3">
      {!isCramped && (
        <View className="items-center gap-1">
          <RoundIcon name={icon} tone={tone} size={32} />
          <View className="w-0.5 flex-1 bg-line" />
        </View>
      )}
      <View className="flex-1 gap-0.5 pb-1">
        <View className="flex-row flex-wrap items-start justify-between">
          <View className="shrink grow basis-[160px]">
            <Text variant="label">{title}</Text>
            <Text variant="small" colour="muted">
              {entry.type === 'hospital_stay' ? entry.by?.display_name : signature(entry)}
            </Text>
          </View>
          {entry.type === 'note' && mayWrite && (
            <DialogButton
              kind="link"
              className="-my-1"
              subject={`amending ${entry.id}`}
              label={t('timeline.amend')}
              aria-label={`${t('timeline.amend')}: ${title}, ${signature(entry)}`}
            >
              {(dialog) => <AmendDialog {...dialog} note={entry} />}
            </DialogButton>
          )}
        </View>
        {detail ? <Text variant="small">{detail}</Text> : null}
        {entry.text ? <Text selectable>{entry.text}</Text> : null}
        {entry.type === 'note' &&
          entry.amendments.map((amendment) => (
            <View key={amendment.id} className="mt-1 rounded-[12px] bg-subtle px-3 py-2">
              <Text variant="small" colour="muted">{`${t('timeline.amendment')} · ${signature(amendment)}`}</Text>
              <Text selectable>{amendment.text}</Text>
            </View>
          ))}
      </View>
    </View>
  );
}

interface TimelineProps {
  patient: PatientLabel;
  /** How many entries show at first, and with each "Show more". */
  pageSize: number;
  noteOrigin?: NoteOrigin;
  isReadOnly?: boolean;
}

/** What has happened and what was done, newest first. */
export function Timeline({ patient, pageSize, noteOrigin, isReadOnly }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const mayWrite = useAccount().role !== 'admin' && !isReadOnly;
  const query = useTimelineInfiniteQuery({ id: patient.id, query: { limit: pageSize } });
  return (
    <View role="region" aria-label={t('timeline.title')}>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{t('timeline.title')}</Text>
          {mayWrite && (
            <DialogButton
              icon="plus"
              subject={`noting ${patient.id} ${noteOrigin?.alert_id}`}
              label={t('timeline.addNote')}
            >
              {(dialog) => <NoteDialog {...dialog} patient={patient} origin={noteOrigin} />}
            </DialogButton>
          )}
        </View>
        <Paged
          query={{ ...query, data: query.currentData }}
          empty={
            <Text variant="small" colour="muted">
              {t('timeline.empty')}
            </Text>
          }
        >
          {(entries, newer) => (
            <View className="gap-1">
              {newer}
              {entries.map((entry) => (
                <Entry key={`${entry.id} ${entry.step}`} {...{ entry, now, mayWrite }} />
              ))}
            </View>
          )}
        </Paged>
      </Card>
    </View>
  );
}
