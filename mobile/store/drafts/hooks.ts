import { randomUUID } from 'expo-crypto';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { useStore } from 'react-redux';

import { type RootState, useAppDispatch, useAppSelector } from '@/store/core';
import { selectStage } from '@/store/session';

import { draftChanged, useOwnKey } from '.';

/** Outlives a look at another screen and the lock. */
export function useKeptText(kind: 'comments' | 'searches', subject: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const key = useOwnKey(subject);
  const text = useAppSelector((state) => state.drafts[kind][key] ?? '');
  return [text, (value) => dispatch(draftChanged({ kind, key, value }))];
}

/** Gives a form its unsaved edits back after the lock. Leaving it in any other way drops them. */
export function useKeptThroughLock<Typed extends FieldValues, Parsed>(
  { getValues, getFieldState, setValue }: UseFormReturn<Typed, unknown, Parsed>,
  subject: string,
): void {
  const { dispatch, getState } = useStore<RootState>();
  const key = useOwnKey(subject);
  useEffect(() => {
    for (const [name, typed] of getState().drafts.lockedEdits[key] ?? [])
      setValue(name as Path<Typed>, typed as PathValue<Typed, Path<Typed>>, { shouldDirty: true });
    dispatch(draftChanged({ kind: 'lockedEdits', key }));
    return () => {
      const value = Object.entries(getValues()).filter(([name]) => getFieldState(name as Path<Typed>).isDirty);
      if (value.length > 0 && selectStage(getState()) === 'locked')
        dispatch(draftChanged({ kind: 'lockedEdits', key, value }));
    };
  }, [key, getValues, getFieldState, setValue, dispatch, getState]);
}

/** Like `useState`, but the lock gives the value back. Leaving in any other way drops it. */
export function useStateThroughLock<Value>(subject: string, initial: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const { dispatch, getState } = useStore<RootState>();
  const key = useOwnKey(subject);
  const kept = getState().drafts.lockedStates[key];
  const [value, setValue] = useState(kept ? (kept.value as Value) : initial);
  useEffect(() => {
    dispatch(draftChanged({ kind: 'lockedStates', key }));
    return () => {
      if (selectStage(getState()) === 'locked') dispatch(draftChanged({ kind: 'lockedStates', key, value: { value } }));
    };
  }, [key, value, dispatch, getState]);
  return [value, setValue];
}

/** The same input gets the same id, also after the lock: a try that was called "not saved" may have been saved. */
export function useRecordId(subject: string): (input: object) => string {
  const [kept, keep] = useStateThroughLock<[input: string, id: string][]>(`ids ${subject}`, []);
  // A second tap may come before the next render.
  const [ids] = useState(() => new Map(kept));
  return (input) => {
    const key = JSON.stringify(input);
    const id = ids.get(key) ?? randomUUID();
    keep([...ids.set(key, id)]);
    return id;
  };
}
