import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { guardUnsaved } from '@/lib/platform/page';
import { useOpenWork } from '@/store/session/use-open-work';

import { Confirm } from './dialog';

/** Asks before a screen with unsaved input is left. Render `question`, and call `allowLeaving` once it is saved. */
export function useLeaveGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
): { question: ReactElement | undefined; allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const ownPath = useRef<string>(undefined);
  const [attempt, setAttempt] = useState<NavigationAction>();

  useOpenWork(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    isAllowed.current ? navigation.dispatch(data.action) : setAttempt(data.action),
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedInput) return;
    ownPath.current = location.pathname;
    return guardUnsaved(() => !isAllowed.current);
  }, [hasUnsavedInput]);

  function stay(): void {
    setAttempt(undefined);
    // A browser's back button has already changed the address, and another press would leave the app.
    if (ownPath.current && ownPath.current !== location.pathname) history.forward();
  }

  return {
    allowLeaving: () => void (isAllowed.current = true),
    question: attempt && (
      <Confirm
        {...t('common.leave', { returnObjects: true })}
        isDestructive
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(attempt);
        }}
        onCancel={stay}
      />
    ),
  };
}
