import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/selectors';
import { chooseLanguage } from '@/store/session';

const OWN_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

export function LanguageChoice({ isLabelHidden }: { isLabelHidden?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('auth.language')}
      isLabelHidden={isLabelHidden}
      options={OWN_NAMES}
      value={useAppSelector(selectLanguage)}
      onChange={chooseLanguage}
    />
  );
}
