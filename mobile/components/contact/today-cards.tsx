import type { Instruction } from '@telehf/domain/contact/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UNSENT_LOOKS } from '@/components/sync/unsent-looks';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { DueCard } from '@/components/ui/due-card';
import { ErrorNotice } from '@/components/ui/notice';
import type { Look } from '@/components/ui/pill';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import type { CallRequestStatus } from '@/lib/contact/overlay';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { confirmInstruction, useCallRequestStatus, useDeliveryReceipt, useInstructions } from '@/store/contact';
import { useAction } from '@/store/core';

const LOOKS: Record<CallRequestStatus['state'], Look> = {
  ...UNSENT_LOOKS,
  arrived: { tone: 'success', icon: 'check' },
  handled: { tone: 'neutral', icon: 'check-circle' },
};

function InstructionCard({ instruction, now }: { instruction: Instruction; now: number }): ReactElement {
  const { t } = useTranslation();
  const confirm = useAction(confirmInstruction);
  const [hasFailed, setFailed] = useState(false);
  useDeliveryReceipt(instruction);
  const subtitle = `${instruction.created_by.display_name} · ${formatDayAndTime(instruction.created_at, now)}`;
  return (
    <Card className="!border-2 !border-link">
      <CardHeader icon="message-square" tone="info" title={t('contact.instruction')} subtitle={subtitle} />
      <Text variant="strong">{instruction.text}</Text>
      <ErrorNotice text={hasFailed ? errorText({ error: 'not_saved' }) : undefined} />
      <Button
        icon="check"
        label={t('contact.confirm')}
        onPress={() =>
          confirm(instruction.id).then(
            () => toast(t('contact.confirmed')),
            () => setFailed(true),
          )
        }
      />
    </Card>
  );
}

export function InstructionCards({ now }: { now: number }): ReactElement[] {
  return useInstructions().map((instruction) => (
    <InstructionCard key={instruction.id} instruction={instruction} now={now} />
  ));
}

/** How far the patient's request for a call has got. */
export function CallRequestProgress({ now }: { now: number }): ReactElement | null {
  const { t } = useTranslation();
  const status = useCallRequestStatus(now);
  if (!status) return null;
  const { state } = status;
  return (
    <View aria-live="polite">
      <Card>
        <CardHeader
          {...LOOKS[state]}
          title={t(`contact.state.${state}`)}
          subtitle={'at' in status ? formatDayAndTime(status.at, now) : undefined}
        />
        <Text variant="small">{t(`contact.next.${state}`)}</Text>
        {state !== 'handled' && <Text variant="label">{t('contact.notForEmergencies')}</Text>}
        {state in UNSENT_LOOKS && <ProgrammePhone />}
      </Card>
    </View>
  );
}

export function AskForCall(): ReactElement {
  const { t } = useTranslation();
  return <DueCard to="CallRequest" icon="phone" tone="info" title={t('contact.ask')} subtitle={t('contact.askHint')} />;
}
