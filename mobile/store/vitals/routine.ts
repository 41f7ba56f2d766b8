import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type EntryDraft, type KeptDraft, resumeDraft } from '@/lib/vitals/draft';
import type { RootState, Thunk } from '@/store/core';
import { patientDataCleared, selectPatientProfileId } from '@/store/session';

import { readCorrectedTime } from '.';

interface Routine {
  draft?: KeptDraft;
  /** HH:MM. Null once the patient has turned the reminder down. */
  reminderTime?: string | null;
}

declare module '@/store/core' {
  interface RootState {
    /** What this device keeps about a patient's daily measuring. */
    routine: { ownerId?: string; kept: Routine };
  }
}

const initialState: RootState['routine'] = { kept: {} };

export const routineSlice = createSlice({
  name: 'routine',
  initialState,
  reducers: { routineChanged: (_state, { payload }: PayloadAction<typeof initialState>) => payload },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => initialState),
});

export function selectRoutine(state: RootState): Routine {
  return state.routine.ownerId === selectPatientProfileId(state) ? state.routine.kept : initialState.kept;
}

export const changeRoutine =
  (change: Routine): Thunk<void> =>
  (dispatch, getState) => {
    const kept = { ...selectRoutine(getState()), ...change };
    dispatch(routineSlice.actions.routineChanged({ ownerId: selectPatientProfileId(getState()), kept }));
  };

export const readDraft = (): Thunk<KeptDraft | undefined> => (dispatch, getState) =>
  resumeDraft(selectRoutine(getState()).draft, dispatch(readCorrectedTime()));

/** Without a draft, drops the one that is kept. */
export const keepDraft =
  (draft?: EntryDraft): Thunk<void> =>
  (dispatch) => {
    const startedAt = dispatch(readDraft())?.startedAt ?? dispatch(readCorrectedTime());
    dispatch(changeRoutine({ draft: draft && { ...draft, startedAt } }));
  };
