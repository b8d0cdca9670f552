import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalShift } from '../offline/localShifts';

/** A copy of the shifts in SQLite, oldest first. */
const initialState: LocalShift[] = [];

export const shiftsSlice = createSlice({
  name: 'shifts',
  initialState,
  reducers: {
    shiftsRestored: (_state, action: PayloadAction<LocalShift[]>) => action.payload,
    shiftSaved(state, { payload: shift }: PayloadAction<LocalShift>) {
      const index = state.findIndex(({ record }) => record.id === shift.record.id);
      if (index === -1) state.push(shift);
      else state[index] = shift;
    },
  },
});

export const { shiftsRestored, shiftSaved } = shiftsSlice.actions;
