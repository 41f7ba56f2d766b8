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
    hasPreviousPage: boolean;
    isFetchingNextPage: boolean;
    isFetchingPreviousPage: boolean;
    refetch(): unknown;
    fetchNextPage(): unknown;
    fetchPreviousPage(): Promise<unknown>;
  };
  empty: ReactNode;
  /** A list with `maxPages` puts `newer` above its rows: the way back to the pages that it has let go. */
  children(items: Reply['items'][number][], newer: ReactNode): ReactNode;
}

/** An infinite query's items so far, and the button that loads more. */
export function Paged<Reply extends Page<unknown>>({ query, empty, children }: PagedProps<Reply>): ReactElement {
  const { t } = useTranslation();
  const items = query.data?.pages.flatMap((page) => page.items);
  const newer = query.hasPreviousPage && (
    <Button
      kind="secondary"
      className="my-2"
      label={t('common.showNewer')}
      isBusy={query.isFetchingPreviousPage}
      // All pages again, since new items may have moved the end of that one, which would leave a gap.
      onPress={() => query.fetchPreviousPage().then(() => query.refetch())}
    />
  );
  return (
    <>
      <Loaded query={{ ...query, data: items }}>
        {(loaded) => (loaded.length > 0 ? children(loaded, newer) : empty)}
      </Loaded>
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
