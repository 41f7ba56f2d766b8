import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

import { guardUnsaved } from '@/lib/platform/page';
import { currentCredentials, store } from '@/store';
import { useAccount } from '@/store/hooks';
import { selectStage } from '@/store/selectors';

// In memory only: a staff device keeps no patient data on disk.
const comments = new Map<string, string>();
const searches = new Map<string, string>();
const lockedEdits = new Map<string, [name: string, typed: unknown][]>();
const lockedStates = new Map<string, unknown>();

guardUnsaved(() => {
  const accountId = currentCredentials()?.account.id;
  return [...comments.keys(), ...lockedEdits.keys()].some((key) => key.startsWith(`${accountId} `));
});

/** Only its author gets a draft back. */
function useOwnKey(subject: string): string {
  return `${useAccount().id} ${subject}`;
}

function isLocked(): boolean {
  return selectStage(store.getState()) === 'locked';
}

type TextState = [string, (text: string) => void];

/** Outlives a look at another screen and the lock. */
function useKeptText(texts: Map<string, string>, subject: string): TextState {
  const key = useOwnKey(subject);
  const [text, setText] = useState(texts.get(key) ?? '');
  function change(typed: string): void {
    if (typed) texts.set(key, typed);
    else texts.delete(key);
    setText(typed);
  }
  return [text, change];
}

export function useCommentDraft(subject: string): TextState {
  return useKeptText(comments, subject);
}

export function useSearchText(): TextState {
  return useKeptText(searches, 'patients');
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
      if (edits.length > 0 && isLocked()) lockedEdits.set(key, edits);
    };
  }, [key, getValues, getFieldState, setValue]);
}

/** Like `useState`, but the lock gives the value back. Leaving in any other way drops it. */
export function useStateThroughLock<Value>(subject: string, initial: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const key = useOwnKey(subject);
  const [value, setValue] = useState(lockedStates.has(key) ? (lockedStates.get(key) as Value) : initial);
  useEffect(() => {
    lockedStates.delete(key);
    return () => {
      if (isLocked()) lockedStates.set(key, value);
    };
  }, [key, value]);
  return [value, setValue];
}
