import type { ReactElement, ReactNode } from 'react';

export function IdleLock({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
