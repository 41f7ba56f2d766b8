import type { Page } from '@telehf/domain/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Loaded } from './states';

type FetchPage = () => Promise<{ requestId?: string; error?: unknown }> & { requestId: string };

/** RTK Query drops a request for a page while the list is reloading, so that one is made again afterwards. */
async function fetchInTurn(fetchPage: FetchPage): Promise<void> {
  const asked = fetchPage();
  const { requestId, error } = await asked;
  if (requestId !== asked.requestId && !error) await fetchInTurn(fetchPage);
}

interface PagedProps<Reply extends Page<unknown>> {
  query: {
    data?: { pages: Reply[] };
    error?: unknown;
    hasNextPage: boolean;
    hasPreviousPage: boolean;
    isFetchingNextPage: boolean;
    isFetchingPreviousPage: boolean;
    refetch(): unknown;
    fetchNextPage: FetchPage;
    fetchPreviousPage: FetchPage;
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
      onPress={() => fetchInTurn(query.fetchPreviousPage).then(() => query.refetch())}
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
          onPress={() => fetchInTurn(query.fetchNextPage)}
        />
      )}
    </>
  );
}
