import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import { chooseLanguage } from '@/store/account';
import { useAction, useAppSelector } from '@/store/core';
import { selectLanguage } from '@/store/session';

export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

export function LanguageChoice({ isLabelHidden }: { isLabelHidden?: boolean }): ReactElement {
  const { t } = useTranslation();
  const choose = useAction(chooseLanguage);
  return (
    <Choice
      label={t('auth.language')}
      isLabelHidden={isLabelHidden}
      options={LANGUAGE_OPTIONS}
      value={useAppSelector(selectLanguage)}
      onChange={choose}
    />
  );
}
