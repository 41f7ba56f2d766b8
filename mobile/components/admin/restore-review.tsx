import type { RestoreReview } from '@telehf/domain/administration/restore-review';
import type { ListedAccount } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { failureText, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { formatDate, formatTime } from '@/lib/format';
import { useFinishRestoreReviewMutation, useRestoreReviewQuery } from '@/store/administration/endpoints';

import { AccountDialog } from './account-dialog';
import { WaitingAccounts } from './waiting-accounts';

function dateAndTime(instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

function Checklist(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{t('restore.yours.title')}</Text>
      <DetailLine icon="user-plus">{t('restore.yours.enrolments')}</DetailLine>
      <DetailLine icon="user-x">{t('restore.yours.endings')}</DetailLine>
      <DetailLine icon="users">{t('restore.yours.staff')}</DetailLine>
      <DetailLine icon="key">{t('restore.yours.passwords')}</DetailLine>
      <Text variant="label">{t('restore.team.title')}</Text>
      <DetailLine icon="alert-triangle">{t('restore.team.alerts')}</DetailLine>
      <DetailLine icon="sliders">{t('restore.team.care')}</DetailLine>
      <DetailLine icon="video">{t('restore.team.visits')}</DetailLine>
      <DetailLine icon="message-square">{t('restore.team.instructions')}</DetailLine>
      <DetailLine icon="activity">{t('restore.team.readings')}</DetailLine>
      <DetailLine icon="upload-cloud">{t('restore.team.phones')}</DetailLine>
    </>
  );
}

function ReviewCard({ review, onOpen }: { review: RestoreReview; onOpen(account: ListedAccount): void }): ReactElement {
  const { t } = useTranslation();
  const [finishReview, { error, isLoading }] = useFinishRestoreReviewMutation();
  const times = { backup: dateAndTime(review.backup_made_at), restored: dateAndTime(review.restored_at) };
  const isAnyoneWaiting = review.waiting.length > 0;

  async function finish(): Promise<void> {
    if (!(await finishReview({})).error) toast(t('restore.finished'));
  }

  return (
    <Card>
      <CardHeader
        icon="alert-triangle"
        tone="warning"
        title={t('restore.title')}
        subtitle={t('restore.times', times)}
      />
      <Text variant="heading">{t('restore.confirmTitle')}</Text>
      {isAnyoneWaiting ? (
        <WaitingAccounts accounts={review.waiting} onOpen={onOpen} />
      ) : (
        <Notice tone="success" text={t('restore.allConfirmed')} />
      )}
      <Text variant="heading" className="mt-3">
        {t('restore.checkTitle', times)}
      </Text>
      <Checklist />
      <ErrorNotice text={failureText(error)} />
      {!isAnyoneWaiting && <Button icon="check" label={t('restore.finish')} isBusy={isLoading} onPress={finish} />}
    </Card>
  );
}

/** Heads the accounts from a restore until an administrator has checked everything, which takes the actions below it. */
export function AfterRestore(): ReactElement | null {
  const query = useRestoreReviewQuery({});
  // Kept here, so that a new one-time password stays in view if a colleague finishes the review meanwhile.
  const [opened, setOpened] = useState<ListedAccount>();
  if (query.isLoading) return null;
  return (
    <>
      <Loaded query={query}>{({ review }) => review && <ReviewCard review={review} onOpen={setOpened} />}</Loaded>
      {opened && <AccountDialog account={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
