import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ConnectionType } from '@/services/device/types';

interface AppState {
  connectionType: ConnectionType;
  isForeground: boolean;
}

const initialState: AppState = { connectionType: 'lan', isForeground: true };

/** Dispatched once the stored data is in the store. */
export const storeOpened = createAction('app/storeOpened');
export const storeClosed = createAction('app/storeClosed');

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<ConnectionType>) {
      state.connectionType = action.payload;
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
  },
  selectors: {
    selectConnectionType: state => state.connectionType,
    selectIsOffline: state => state.connectionType === 'none',
    selectIsForeground: state => state.isForeground,
  },
});

export const { connectionChanged, appForegrounded, appBackgrounded } =
  appSlice.actions;
export const { selectConnectionType, selectIsOffline, selectIsForeground } =
  appSlice.selectors;
