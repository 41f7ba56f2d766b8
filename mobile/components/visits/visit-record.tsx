import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailLine } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDayAndTime, formatTime } from '@/lib/format';

/** When the two were really connected. Nothing, for a visit from before that was recorded. */
export function ConnectionLine({ visit: { connection } }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  if (!connection) return null;
  const { first_at, last_at, seconds, was_cut_off } = connection;
  if (!first_at || !last_at) return <DetailLine icon="video-off">{t('hosting.record.never')}</DetailLine>;
  const length =
    seconds < 60 ? t('hosting.record.underAMinute') : t('visits.minutes', { minutes: Math.round(seconds / 60) });
  const times = { from: formatTime(first_at), until: formatTime(last_at), length };
  return (
    <DetailLine icon={was_cut_off ? 'wifi-off' : 'video'}>
      {t(was_cut_off ? 'hosting.record.cutOff' : 'hosting.record.connected', times)}
    </DetailLine>
  );
}

/** A saved note with its addenda. */
export function NoteText({ visit, now }: { visit: Visit; now: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {visit.note ? <Text selectable>{visit.note}</Text> : null}
      {visit.noted_by_name ? (
        <DetailLine icon="edit-2">{t('hosting.record.notedBy', { name: visit.noted_by_name })}</DetailLine>
      ) : null}
      {visit.addenda?.map(({ id, text, author_name, created_at }) => (
        <View key={id} className="border-l-2 border-line pl-3">
          <Text variant="small" colour="muted">
            {[t('hosting.addendum.title'), author_name, formatDayAndTime(created_at, now)].join(' · ')}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </>
  );
}
