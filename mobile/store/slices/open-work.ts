import { createSlice } from '@reduxjs/toolkit';

export const openWorkSlice = createSlice({
  name: 'openWork',
  /** How many calls and unsaved forms are open. */
  initialState: 0,
  reducers: {
    workOpened: (count) => count + 1,
    workClosed: (count) => count - 1,
  },
});

export const { workOpened, workClosed } = openWorkSlice.actions;
