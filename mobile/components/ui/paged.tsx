import type { Page } from '@telehf/domain/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Loaded } from './states';

interface PagedProps<Reply extends Page<unknown>> {
  query: {
    data?: { pages: Reply[] };
    error?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    refetch(): unknown;
    fetchNextPage(): unknown;
  };
  empty: ReactNode;
  children(items: Reply['items'][number][]): ReactNode;
}

/** An infinite query's items so far, and the button that loads more. */
export function Paged<Reply extends Page<unknown>>({ query, empty, children }: PagedProps<Reply>): ReactElement {
  const { t } = useTranslation();
  const items = query.data?.pages.flatMap((page) => page.items);
  return (
    <>
      <Loaded query={{ ...query, data: items }}>{(loaded) => (loaded.length > 0 ? children(loaded) : empty)}</Loaded>
      {query.hasNextPage && (
        <Button
          kind="secondary"
          label={t('common.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
