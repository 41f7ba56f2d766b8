import type { Instruction } from '@telehf/domain/contact/schemas';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Confirm } from '@/components/ui/dialog';
import { DialogButton } from '@/components/ui/form-dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { Paged } from '@/components/ui/paged';
import { Pill } from '@/components/ui/pill';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import { useInstructionsInfiniteQuery, useWithdrawInstructionMutation } from '@/store/contact/endpoints';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';

import { InstructionDialog } from './instruction-dialog';
import { describeProgress } from './instruction-progress';

function SentInstruction({ instruction, canWrite }: { instruction: Instruction; canWrite: boolean }): ReactElement {
  const { t } = useTranslation();
  const { id, text, created_by, created_at, read_at, withdrawn_at } = instruction;
  const [withdraw, { error, isLoading }] = useWithdrawInstructionMutation();
  const [isAsking, setAsking] = useState(false);
  return (
    <View className="gap-1 border-t border-line pt-3">
      <Text>{text}</Text>
      <Text variant="small" colour="muted">
        {`${created_by.display_name} · ${formatDayAndTime(created_at, useNow())}`}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink py-1">
          <Pill {...describeProgress(instruction)} />
        </View>
        {canWrite && !read_at && !withdrawn_at && (
          <Button kind="link" label={t('instructions.withdraw')} isBusy={isLoading} onPress={() => setAsking(true)} />
        )}
      </View>
      <ErrorNotice text={failureText(error)} />
      {isAsking && (
        <Confirm
          isDestructive
          title={t('instructions.withdrawTitle')}
          message={t('instructions.withdrawHint')}
          confirm={t('instructions.withdraw')}
          onConfirm={() => {
            setAsking(false);
            void withdraw({ id });
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}

/** On the record: what the patient has been told, the latest first, and how far each has got. */
export function InstructionsCard({ patient }: { patient: PatientSummary }): ReactElement {
  const { t } = useTranslation();
  const query = useInstructionsInfiniteQuery({ id: patient.id, query: {} });
  const canWrite = useAccount().role !== 'admin';
  return (
    <Card className="!py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="strong">{t('instructions.title')}</Text>
          {query.data?.pages[0]?.items.length === 0 && (
            <Text variant="small" colour="muted">
              {t('instructions.none')}
            </Text>
          )}
        </View>
        {canWrite && patient.status !== 'ended' && (
          <DialogButton
            kind="link"
            icon="message-square"
            subject={`instructing ${patient.id}`}
            label={t('instructions.write')}
          >
            {(dialog) => <InstructionDialog {...dialog} patient={patient} />}
          </DialogButton>
        )}
      </View>
      <Paged query={query} empty={null}>
        {(items) => items.map((item) => <SentInstruction key={item.id} instruction={item} canWrite={canWrite} />)}
      </Paged>
    </Card>
  );
}
