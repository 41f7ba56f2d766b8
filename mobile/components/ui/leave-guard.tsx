import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from './dialog';

/** Asks before a screen with unsaved input is left. Render `question`, and call `allowLeaving` once it is saved. */
export function useLeaveGuard(hasUnsavedInput: boolean): { question: ReactElement | undefined; allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [attempt, setAttempt] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    isAllowed.current ? navigation.dispatch(data.action) : setAttempt(data.action),
  );

  return {
    allowLeaving: () => void (isAllowed.current = true),
    question: attempt && (
      <Confirm
        {...t('common.leave', { returnObjects: true })}
        isDestructive
        onConfirm={() => navigation.dispatch(attempt)}
        onCancel={() => setAttempt(undefined)}
      />
    ),
  };
}
