import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { awaitsNote, type Party, type Refusal } from '@telehf/domain/visits/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Ending } from '@/lib/call/engine';
import { errorText } from '@/lib/i18n';
import { goBack, replace, useParams } from '@/lib/navigation';
import { originOf } from '@/lib/visits/origin';

import { Column, Message, type MessageProps, OtherPhone } from './parts';

interface OutOfCallProps {
  visit: Visit;
  party: Party;
  reason: Ending | Refusal;
  /** Missing if the visit cannot be joined now. */
  onRejoin: (() => void) | undefined;
}

/** Why someone is not in the call, and what they can do next. */
export function OutOfCall({ visit, party, reason, onRejoin }: OutOfCallProps): ReactElement {
  const { t } = useTranslation();
  const origin = originOf(useParams<'Call'>());
  const isLost = reason !== 'hung_up' && (visit.status === 'aborted' || reason === 'connection_lost');

  function message(): Omit<MessageProps, 'icon'> {
    if (visit.status === 'cancelled') return { title: t('visits.call.cancelled') };
    if (!isLost) return { title: reason === 'hung_up' ? t('visits.call.ended') : errorText({ error: reason }) };
    const hint = t(onRejoin ? 'visits.call.lostHint' : 'visits.call.abortedHint');
    return { title: t('visits.call.lost'), hint: party === 'patient' ? hint : undefined };
  }

  return (
    <Column>
      <Message isAlert icon={reason === 'join_not_open' ? 'clock' : 'phone-off'} {...message()} />
      {onRejoin && (
        <Button
          kind={isLost ? 'primary' : 'secondary'}
          icon="video"
          label={t('visits.call.rejoin')}
          onPress={onRejoin}
        />
      )}
      {visit.may_note && awaitsNote(factsOf(visit)) && (
        <Button
          kind="secondary"
          icon="edit-2"
          label={t('visits.call.writeNote')}
          onPress={() => replace('Note', { id: visit.id, ...origin })}
        />
      )}
      {(isLost || reason === 'join_closed' || visit.status === 'no_show') && <OtherPhone visit={visit} party={party} />}
      <Button
        kind={isLost && onRejoin ? 'secondary' : 'primary'}
        label={t('visits.call.done')}
        onPress={() => goBack()}
      />
    </Column>
  );
}
