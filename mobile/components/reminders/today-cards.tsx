import type { ReactElement } from 'react';

export function useReminderCards(_now: number): ReactElement[] {
  return [];
}
