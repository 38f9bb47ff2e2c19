import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/domain/failure';
import { sourceRemoved } from '../sources/slice';

interface ScanStatus {
  isScanning: boolean;
  /** The cause of the last failed scan. It stays until a scan succeeds. */
  failure?: Failure;
}

const IDLE_STATUS: ScanStatus = { isScanning: false };

/** By source id. */
const initialState: Record<string, ScanStatus> = {};

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStarted(state, { payload: sourceId }: PayloadAction<string>) {
      state[sourceId] = { ...state[sourceId], isScanning: true };
    },
    scanSucceeded(state, { payload: sourceId }: PayloadAction<string>) {
      state[sourceId] = IDLE_STATUS;
    },
    scanFailed(
      state,
      action: PayloadAction<{ sourceId: string; failure: Failure }>,
    ) {
      const { sourceId, failure } = action.payload;
      state[sourceId] = { isScanning: false, failure };
    },
  },
  extraReducers: builder => {
    builder.addCase(sourceRemoved, (state, { payload: sourceId }) => {
      delete state[sourceId];
    });
  },
  selectors: {
    selectScanStatus: (state, sourceId: string) =>
      state[sourceId] ?? IDLE_STATUS,
  },
});

export const { scanStarted, scanSucceeded, scanFailed } = scanSlice.actions;
export const { selectScanStatus } = scanSlice.selectors;
