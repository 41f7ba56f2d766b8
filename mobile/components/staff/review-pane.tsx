import type { Alert } from '@telehf/domain/alerts/schemas';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Loaded } from '@/components/ui/states';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';

import { AlertActions } from './alert-actions';
import { AlertEvidence } from './alert-evidence';
import { PatientHeading, useReview } from './alert-review';

interface EvidenceProps {
  alertId: string;
  onOpen(alertId: string): void;
}

/** Long enough for the alert in front to be painted first, and for a held key to load nothing ahead. */
const DRAW_AHEAD_AFTER = 250;

/** A reload that brings nothing new draws no chart again. */
const UnchangedEvidence = memo(AlertEvidence);

const Evidence = memo(function Evidence({ alertId, onOpen }: EvidenceProps): ReactElement {
  const now = useNow();
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-3">
      <Loaded query={useReview(alertId)}>{(loaded) => <UnchangedEvidence {...{ ...loaded, now, onOpen }} />}</Loaded>
    </ScrollView>
  );
});

/** The alert in front, and out of sight the upcoming one. The one before lingers a moment, since removing it takes time too. */
function useDrawnAlerts(alertId: string, upcomingAlertId: string | undefined): string[] {
  const [settled, setSettled] = useState([alertId]);
  useEffect(() => {
    const timer = setTimeout(() => setSettled([alertId, upcomingAlertId ?? alertId]), DRAW_AHEAD_AFTER);
    return () => clearTimeout(timer);
  }, [alertId, upcomingAlertId]);
  return [...new Set([...settled, alertId])];
}

interface ReviewPaneProps extends EvidenceProps {
  /** Is loaded, drawn and kept current out of sight, so that turning to it takes no time. */
  upcomingAlertId: string | undefined;
  /** Whenever this rises above 0, the comment takes the focus. */
  focus: number;
  onClose(): void;
  onHandled(alert: Alert): unknown;
}

/** Beside the list, with the actions always in view. */
export function ReviewPane({
  alertId,
  upcomingAlertId,
  focus,
  onOpen,
  onClose,
  onHandled,
}: ReviewPaneProps): ReactElement {
  const { t } = useTranslation();
  const { data } = useReview(alertId);
  const acts = useAccount().role === 'specialist';
  const drawn = useDrawnAlerts(alertId, upcomingAlertId);
  // The focus arrives in the comment, so the pane's name is all that tells a screen reader whose alert this is.
  const name = [
    t('staff.review.title'),
    data && patientTitle(data.patient),
    data && t(`staff.kinds.${data.alert.kind}`),
  ];
  return (
    <View role="region" aria-label={name.filter(Boolean).join(', ')} className="flex-1">
      <View className="min-h-[56px] flex-row items-center justify-end gap-2 border-b border-line bg-surface py-1.5 pl-4 pr-2">
        {data && <PatientHeading key={alertId} {...data} />}
        <IconButton icon="x" label={t('staff.review.close')} onPress={onClose} />
      </View>
      <View className="flex-1">
        {drawn.map((id) => (
          <View
            key={id}
            aria-hidden={id !== alertId}
            className={`absolute inset-0 ${id === alertId ? '' : 'pointer-events-none opacity-0 web:invisible'}`}
          >
            <Evidence alertId={id} onOpen={onOpen} />
          </View>
        ))}
      </View>
      {data && acts && (
        <ScrollView
          key={alertId}
          keyboardShouldPersistTaps="handled"
          className="max-h-[60%] shrink-0 grow-0 border-t border-line bg-surface"
          contentContainerClassName="px-3 py-2"
        >
          <AlertActions {...{ ...data, focus, onHandled }} />
        </ScrollView>
      )}
    </View>
  );
}
