import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { patientDataCleared } from './session';

interface CacheState {
  /** The profile that the data belongs to. Nobody else is shown it. */
  ownerId: string | null;
  /** What each source last loaded, by its name. */
  data: Record<string, unknown>;
}

const initialState: CacheState = { ownerId: null, data: {} };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    sourceLoaded(
      state,
      { payload: { ownerId, name, data } }: PayloadAction<{ ownerId: string; name: string; data: unknown }>,
    ) {
      return { ownerId, data: { ...(state.ownerId === ownerId && state.data), [name]: data } };
    },
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => initialState),
});

export const { sourceLoaded } = cacheSlice.actions;
