import { useEffect, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

import { store } from '@/store';
import { useAccount } from '@/store/hooks';
import { selectStage } from '@/store/selectors';

// In memory only: a staff device keeps no patient data on disk.
const drafts = new Map<string, string>();
const lockedEdits = new Map<string, [name: string, typed: unknown][]>();

/** Only its author gets a draft back. */
function useOwnKey(subject: string): string {
  return `${useAccount().id} ${subject}`;
}

/** A comment in the making. It outlives a look at another screen and the lock. */
export function useDraft(subject: string): [string, (text: string) => void] {
  const key = useOwnKey(subject);
  const [text, setText] = useState(drafts.get(key) ?? '');
  function change(typed: string): void {
    if (typed) drafts.set(key, typed);
    else drafts.delete(key);
    setText(typed);
  }
  return [text, change];
}

/** Gives a form its unsaved edits back after the lock. Leaving it in any other way drops them. */
export function useKeptThroughLock<Typed extends FieldValues, Parsed>(
  { getValues, getFieldState, setValue }: UseFormReturn<Typed, unknown, Parsed>,
  subject: string,
): void {
  const key = useOwnKey(subject);
  useEffect(() => {
    for (const [name, typed] of lockedEdits.get(key) ?? [])
      setValue(name as Path<Typed>, typed as PathValue<Typed, Path<Typed>>, { shouldDirty: true });
    lockedEdits.delete(key);
    return () => {
      const edits = Object.entries(getValues()).filter(([name]) => getFieldState(name as Path<Typed>).isDirty);
      if (selectStage(store.getState()) === 'locked') lockedEdits.set(key, edits);
    };
  }, [key, getValues, getFieldState, setValue]);
}
