import type { Page } from '@telehf/domain/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/states';

interface PagedProps<Item> {
  query: {
    data?: { pages: Page<Item>[] };
    error?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    refetch(): unknown;
    fetchNextPage(): unknown;
  };
  empty: ReactNode;
  children(items: Item[]): ReactNode;
}

/** An infinite query's items so far, and the button that loads more. */
export function Paged<Item>({ query, empty, children }: PagedProps<Item>): ReactElement {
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
