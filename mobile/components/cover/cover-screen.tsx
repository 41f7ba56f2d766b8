import type { Cover } from '@telehf/domain/cover/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Confirm } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { Paged } from '@/components/ui/paged';
import { Pill } from '@/components/ui/pill';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, failureText } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { formatDate } from '@/lib/format';
import { useCoversInfiniteQuery, useEndCoverMutation } from '@/store/cover/endpoints';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { KEPT_FRESH } from '@/store/patients/live';

import { CoverDialog } from './cover-dialog';
import { MoveAllDialog } from './move-all-dialog';

function CoverCard({ cover }: { cover: Cover }): ReactElement {
  const { t } = useTranslation();
  const [end, { error, isLoading }] = useEndCoverMutation();
  const [isAsking, setAsking] = useState(false);
  const names = { standIn: cover.stand_in.display_name, absent: cover.absent.display_name };
  const state = cover.status === 'planned' ? 'planned' : 'running';
  const look =
    state === 'planned'
      ? ({ tone: 'info', icon: 'clock' } as const)
      : ({ tone: 'success', icon: 'check-circle' } as const);

  async function confirm(): Promise<void> {
    setAsking(false);
    if (!(await end({ id: cover.id })).error) toast(t('cover.ended'));
  }

  return (
    <Card>
      <CardHeader
        title={t('cover.standsInFor', names)}
        status={<Pill {...look} label={t(`cover.status.${state}`)} />}
      />
      <DetailLine icon="calendar">{`${formatDate(cover.from)} – ${formatDate(cover.until)}`}</DetailLine>
      <DetailLine icon="user">{t('cover.arrangedBy', { name: cover.created_by.display_name })}</DetailLine>
      <ErrorNotice text={failureText(error)} />
      <Actions>
        <Button kind="secondary" label={t(`cover.end.${state}`)} isBusy={isLoading} onPress={() => setAsking(true)} />
      </Actions>
      {isAsking && (
        <Confirm
          isDestructive
          title={t('cover.endTitle')}
          message={t('cover.endHint', names)}
          confirm={t('cover.endConfirm')}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

/** For specialists: who stands in for whom, and the hand-over when an assistant leaves. */
export function CoverScreen(): ReactElement {
  const { t } = useTranslation();
  const covers = useCoversInfiniteQuery({ query: {} }, KEPT_FRESH);
  const [dialog, setDialog] = useStateThroughLock<'cover' | 'move' | null>('cover dialog', null);
  const close = (): void => setDialog(null);
  return (
    <Screen
      title={t('cover.title')}
      action={<SettingsButton />}
      onRefresh={covers.refetch}
      needsConnection
      footer={<Button icon="plus" label={t('cover.arrange')} onPress={() => setDialog('cover')} />}
    >
      <Paged query={covers} empty={<EmptyState icon="repeat" title={t('cover.none')} hint={t('cover.hint')} />}>
        {(items) => items.map((cover) => <CoverCard key={cover.id} cover={cover} />)}
      </Paged>
      <RowGroup>
        <Row
          icon="users"
          label={t('cover.move.title')}
          detail={t('cover.move.when')}
          onPress={() => setDialog('move')}
        />
      </RowGroup>
      {dialog === 'cover' && <CoverDialog onClose={close} />}
      {dialog === 'move' && <MoveAllDialog onClose={close} />}
    </Screen>
  );
}
