import { useState } from 'react';

import { useAccount } from '@/store/hooks';

// In memory only: a staff device keeps no patient data on disk.
const drafts = new Map<string, string>();

/** A comment in the making. It outlives a look at another screen and the lock, and only its author gets it back. */
export function useDraft(subjectId: string): [string, (text: string) => void] {
  const key = `${useAccount().id} ${subjectId}`;
  const [text, setText] = useState(drafts.get(key) ?? '');
  function change(typed: string): void {
    if (typed) drafts.set(key, typed);
    else drafts.delete(key);
    setText(typed);
  }
  return [text, change];
}
