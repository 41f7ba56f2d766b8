import { useEffect, useState } from 'react';

const TYPING_PAUSE = 200;

/** What to search for, once typing has paused. */
export function useSearchText(typed: string): string | undefined {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled.trim() || undefined;
}
