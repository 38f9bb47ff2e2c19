import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CastDevice } from '@/domain/cast';
import { sessionStarted } from '../playback/slice';

/** What to cast. Without `filmId`, it is the film that is playing, if any. */
export interface CastRequest {
  filmId?: string;
  startPositionSec?: number;
}

/** The sheet that a cast request waits on. */
export type CastPrompt =
  | { step: 'chooseDevice'; request: CastRequest }
  | {
      step: 'confirmFormat';
      request: CastRequest;
      device: CastDevice;
      audioCodec: string | undefined;
    };

interface CastState {
  prompt?: CastPrompt;
  /** A TV that the viewer chose before choosing a film. */
  preselectedDevice?: CastDevice;
}

const initialState: CastState = {};

export const castSlice = createSlice({
  name: 'cast',
  initialState,
  reducers: {
    castPromptOpened(state, action: PayloadAction<CastPrompt>) {
      state.prompt = action.payload;
    },
    castPromptClosed(state) {
      state.prompt = undefined;
    },
    devicePreselected: (_, action: PayloadAction<CastDevice | undefined>) => ({
      preselectedDevice: action.payload,
    }),
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, () => initialState);
  },
  selectors: {
    selectCastPrompt: state => state.prompt,
    selectPreselectedDevice: state => state.preselectedDevice,
  },
});

export const { castPromptOpened, castPromptClosed, devicePreselected } =
  castSlice.actions;
export const { selectCastPrompt, selectPreselectedDevice } =
  castSlice.selectors;
