import type { ComponentProps, ReactElement } from 'react';

import { type Destination, navigate, targetOf } from '@/lib/navigation';

import { CardHeader, LinkCard } from './card';

/** An item on Today, which leads to its entry screen. */
export function DueCard({ to, ...header }: ComponentProps<typeof CardHeader> & { to: Destination }): ReactElement {
  return (
    <LinkCard onPress={() => navigate(...targetOf(to))}>
      <CardHeader {...header} />
    </LinkCard>
  );
}
