import { MAX_SEARCH_LENGTH } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '@/components/ui/field';

export function SearchField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      isLabelHidden
      icon="search"
      placeholder={t('staff.list.searchHint')}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
