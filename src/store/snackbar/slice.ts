import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SnackbarState {
  text?: string;
  /** Distinguishes consecutive messages that have the same text. */
  sequenceNumber: number;
}

const initialState: SnackbarState = { sequenceNumber: 0 };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    snackbarShown(state, action: PayloadAction<string>) {
      state.text = action.payload;
      state.sequenceNumber += 1;
    },
    snackbarDismissed(state) {
      state.text = undefined;
    },
  },
  selectors: { selectSnackbar: state => state },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { selectSnackbar } = snackbarSlice.selectors;
