import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@/components/ui/status-line';
import { formatShortDate } from '@/lib/format';
import { useCoversInfiniteQuery } from '@/store/cover/endpoints';
import { useAccount } from '@/store/session';

const MOST_SHOWN = 3;

/** Tells an assistant why a colleague's patients are on their list, or who has their own. */
export function OwnCover(): ReactElement[] | undefined {
  const { t } = useTranslation();
  const { id: ownId } = useAccount();
  const covers = useCoversInfiniteQuery({ query: { limit: MOST_SHOWN } }).data?.pages[0]?.items;
  return covers?.map(({ id, absent, stand_in, from, until }) => {
    const period = { from: formatShortDate(from), until: formatShortDate(until) };
    const text =
      stand_in.id === ownId
        ? t('cover.youStandIn', { name: absent.display_name, ...period })
        : t('cover.youAreCovered', { name: stand_in.display_name, ...period });
    return <StatusLine key={id} tone="info" icon="repeat" text={text} />;
  });
}
