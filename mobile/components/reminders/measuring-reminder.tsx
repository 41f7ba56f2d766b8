import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { allowNotifications } from '@/store/notifications';
import { changeRoutine, selectRoutine } from '@/store/vitals/routine';

const SUGGESTED_TIME = '08:00';

function TimeDialog({ start, onClose }: { start: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [time, setTime] = useState(start);

  function save(): void {
    if (!time) return;
    dispatch(changeRoutine({ reminderTime: time }));
    void dispatch(allowNotifications());
    toast(t('vitals.reminder.daily', { time }));
    onClose();
  }

  const footer = (
    <>
      <Button className="grow" label={t('common.save')} onPress={save} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('vitals.reminder.title')} onClose={onClose} footer={footer}>
      <Text>{t('vitals.reminder.silent')}</Text>
      <DateTimeField
        mode="time"
        label={t('vitals.time')}
        value={time}
        error={time ? undefined : errorText({ error: 'required' })}
        onChange={setTime}
      />
      <Notice tone="info" text={t('today.banner')} />
      {Platform.OS === 'web' && <Notice tone="info" text={t('reminders.inBrowser')} />}
    </Dialog>
  );
}

/** With `isOffer`, it shows only until the patient has decided. */
export function MeasuringReminder({ isOffer }: { isOffer?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const time = useAppSelector((state) => selectRoutine(state).reminderTime);
  const [isChoosing, setChoosing] = useState(false);
  if (isOffer && time !== undefined) return null;
  return (
    <Card>
      <CardHeader
        icon={time ? 'bell' : 'bell-off'}
        tone={time ? 'success' : 'neutral'}
        title={t('vitals.reminder.title')}
        subtitle={time ? t('vitals.reminder.daily', { time }) : t('vitals.reminder.off')}
      />
      <Actions>
        <Button
          className="grow"
          kind="secondary"
          label={t(time ? 'vitals.reminder.change' : 'vitals.reminder.choose')}
          onPress={() => setChoosing(true)}
        />
        {(time || isOffer) && (
          <Button
            className="grow"
            kind="secondary"
            label={t(time ? 'vitals.reminder.turnOff' : 'vitals.reminder.decline')}
            onPress={() => dispatch(changeRoutine({ reminderTime: null }))}
          />
        )}
      </Actions>
      {isChoosing && <TimeDialog start={time ?? SUGGESTED_TIME} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
