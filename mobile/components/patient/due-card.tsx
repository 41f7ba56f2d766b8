import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { CardHeader, LinkCard } from '@/components/ui/card';

/** An item on Today, which leads to its entry screen. */
export function DueCard({ href, ...header }: ComponentProps<typeof CardHeader> & { href: Href }): ReactElement {
  return (
    <LinkCard onPress={() => router.navigate(href)}>
      <CardHeader {...header} />
    </LinkCard>
  );
}
