import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { guardUnsaved } from '@/lib/platform/page';
import { useOpenWork } from '@/store/session/use-open-work';

import { Confirm } from './dialog';

/** Holds back whatever would take this screen away, unless it `mayPass`. Closing the browser's page has no action. */
export function useLeaveAttempt(
  isGuarded: boolean,
  mayPass: (action?: NavigationAction) => boolean,
): { attempt: NavigationAction | undefined; stay(): void } {
  const navigation = useNavigation();
  const ownPath = useRef<string>(undefined);
  const [attempt, setAttempt] = useState<NavigationAction>();
  const mayClosePage = useEffectEvent(() => mayPass());

  useOpenWork(isGuarded);
  usePreventRemove(isGuarded, ({ data: { action } }) =>
    mayPass(action) ? navigation.dispatch(action) : setAttempt(action),
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !isGuarded) return;
    ownPath.current = location.pathname;
    return guardUnsaved(() => !mayClosePage());
  }, [isGuarded]);

  function stay(): void {
    setAttempt(undefined);
    // A browser's back button has already changed the address, and another press would leave the app.
    if (ownPath.current && ownPath.current !== location.pathname) history.forward();
  }

  return { attempt, stay };
}

/** Asks before a screen with unsaved input is left. Render `question`, and call `allowLeaving` once it is saved. */
export function useLeaveGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
): { question: ReactElement | undefined; allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const { attempt, stay } = useLeaveAttempt(hasUnsavedInput, () => isAllowed.current);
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
