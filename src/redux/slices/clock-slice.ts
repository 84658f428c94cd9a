import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocalDate } from '../../domain/dates';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ today: getLocalDate(Date.now()) }),
  reducers: {
    clockRead(state, { payload: now }: PayloadAction<number>) {
      state.today = getLocalDate(now);
    },
  },
});

export const { clockRead } = clockSlice.actions;
