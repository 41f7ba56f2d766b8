import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { formatDate, formatTime, fromLocal, toLocalDate } from '@/lib/format';

import { Button } from './button';
import type { DateTimeFieldProps } from './date-time-props';
import { Dialog } from './dialog';
import { PickerBox } from './picker-box';

export function DateTimeField({ mode, value, onChange, ...labelled }: DateTimeFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';

  function choose(date: Date): void {
    setDraft(undefined);
    onChange((isDate ? toLocalDate : formatTime)(date.getTime()));
  }

  function open(): void {
    const current = isDate ? fromLocal(value, '12:00') : fromLocal(toLocalDate(Date.now()), value);
    const start = new Date(current || Date.now());
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onChange: ({ type }, date) => type === 'set' && date && choose(date),
    });
  }

  return (
    <>
      <PickerBox
        {...labelled}
        icon={isDate ? 'calendar' : 'clock'}
        shown={value && isDate ? formatDate(value) : value}
        onPress={open}
      />
      {draft && (
        <Dialog title={labelled.label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
            value={draft}
            onChange={(_event, date) => date && setDraft(date)}
          />
          <Button label={t('common.save')} onPress={() => choose(draft)} />
          <Button kind="secondary" label={t('common.cancel')} onPress={() => setDraft(undefined)} />
        </Dialog>
      )}
    </>
  );
}
