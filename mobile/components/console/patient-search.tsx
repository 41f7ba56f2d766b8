import { skipToken } from '@reduxjs/toolkit/query';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/staff/search-field';
import { AlertPill, ParticipationPill } from '@/components/staff/status-pills';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useShortcut } from '@/components/ui/use-shortcut';
import { navigate } from '@/lib/navigation';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useSearchText } from '@/lib/staff/use-search-text';
import { useFoundPatientsQuery } from '@/store/patients/endpoints';

/** Finds any patient whom the user may see, from any screen, and opens their record. */
export function PatientSearch({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState(0);
  const [isSubmitted, setSubmitted] = useState(false);
  const q = useSearchText(typed);
  const { currentData, error } = useFoundPatientsQuery(q ? { query: { q } } : skipToken);
  // Never the results of an earlier text, or a quick Enter would open somebody else.
  const page = q === typed.trim() ? currentData : undefined;
  const found = page?.items ?? [];
  const chosen = found[place];

  function open({ id }: PatientSummary): void {
    onClose();
    navigate('Patient', { id });
  }

  const openChosen = useEffectEvent(open);
  useEffect(() => (isSubmitted && chosen ? openChosen(chosen) : undefined), [isSubmitted, chosen]);
  const move = (step: number): void => setPlace(Math.max(0, Math.min(found.length - 1, place + step)));
  useShortcut('down', () => move(1), { isInDialog: true });
  useShortcut('up', () => move(-1), { isInDialog: true });

  function status(): string {
    if (!typed.trim()) return t('console.search.hint');
    if (!page) return failureText(error) ?? t('common.loading');
    if (!chosen) return t('staff.list.noMatch');
    return t(page.next ? 'console.search.opensAmongMore' : 'console.search.opens', { code: chosen.code });
  }

  return (
    <Dialog title={t('console.search.title')} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('staff.list.searchHint')}
        value={typed}
        blurOnSubmit={false}
        onChangeText={(text) => {
          setTyped(text);
          setPlace(0);
          setSubmitted(false);
        }}
        onSubmitEditing={() => setSubmitted(true)}
      />
      {/* As high as a full page, so that the field stays where it is. */}
      <View className="min-h-[280px]">
        <Text role="status" variant="small" colour="muted" className="pb-2">
          {status()}
        </Text>
        {found.map((patient) => (
          <Touchable
            key={patient.id}
            frame={patient === chosen ? 'bg-info-soft' : ''}
            className="flex-row items-center justify-between gap-2 px-3 py-2.5"
            onPress={() => open(patient)}
          >
            <Text variant="strong" numberOfLines={1}>
              {patientTitle(patient)}
            </Text>
            <View>
              {patient.alerts[0] ? (
                <AlertPill alert={patient.alerts[0]} />
              ) : (
                <ParticipationPill status={patient.status} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <Button kind="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
