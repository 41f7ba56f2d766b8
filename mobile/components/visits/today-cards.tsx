import type { ReactElement } from 'react';

export function useVisitCards(_now: number): ReactElement[] {
  return [];
}
