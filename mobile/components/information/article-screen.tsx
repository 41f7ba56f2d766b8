import { isSecureAddress } from '@telehf/domain/content/articles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { UNREACHABLE } from '@/lib/api/client';
import { useParams } from '@/lib/navigation';
import { useIsOnline } from '@/store/connection';
import { useSource } from '@/store/sync';
import { articlesSource } from '@/store/sync/sources';

import { ArticleView } from './article-view';

/** Takes an id and never an address, so that no link from outside can show a page of its own inside the app. */
export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Article'>();
  const { data, error, refetch } = useSource(articlesSource);
  const article = data?.find((listed) => listed.id === id && isSecureAddress(listed.url));

  // Held once shown, so that a lost connection does not take away a page that is being read.
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline && !wasOnline) setWasOnline(true);

  const title = article?.title ?? t('information.article');
  if (article && wasOnline) {
    return (
      <Screen title={title} back="Information" isFixed>
        <ArticleView article={article} />
      </Screen>
    );
  }
  return (
    <Screen title={title} back="Information">
      <Loaded query={{ ...(article ? { error: UNREACHABLE } : { data, error }), refetch }}>
        {() => <EmptyState icon="book-open" title={t('information.gone')} hint={t('information.goneHint')} />}
      </Loaded>
    </Screen>
  );
}
