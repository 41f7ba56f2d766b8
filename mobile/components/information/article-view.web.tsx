import type { Article } from '@telehf/domain/content/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';

/** Most sites refuse to be framed, so a browser opens them in a new tab. */
export function ArticleView({ article: { title, summary, url } }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="p-4">
      <EmptyState icon="book-open" title={title} hint={summary}>
        <Button icon="external-link" label={t('information.openInTab')} onPress={() => Linking.openURL(url)} />
      </EmptyState>
    </ScrollView>
  );
}
