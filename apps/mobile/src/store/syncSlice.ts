import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '../sync/SyncStatus';

const initialState: { status: SyncStatus } = { status: { state: 'off' } };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setSyncStatus(state, action: PayloadAction<SyncStatus>) {
      state.status = action.payload;
    },
  },
});

export const { setSyncStatus } = syncSlice.actions;
