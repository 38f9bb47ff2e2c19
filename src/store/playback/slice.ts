import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CastDevice } from '@/domain/cast';
import type { Failure } from '@/domain/failure';
import type { PlaybackItem } from '@/domain/playbackItem';

export type PlaybackState =
  'connecting' | 'playing' | 'paused' | 'buffering' | 'ended' | 'error';

export interface PlaybackSession {
  item: PlaybackItem;
  /** Absent when the film plays on this device. */
  device?: CastDevice;
  state: PlaybackState;
  failure?: Failure;
  positionSec: number;
  durationSec?: number;
  /** From 0 to 1. Absent until the player reports it. */
  volume?: number;
  /** Until the player has been given this item, its events describe the previous one. */
  isLoadRequested: boolean;
  /** True from the player's first reported position until the film ends or fails. */
  savesPosition: boolean;
  /** The resume position of a receiver that could not seek to it. No earlier one replaces it. */
  minSavedPositionSec?: number;
  /** Set while `positionSec` is a seek target that the player has not confirmed. */
  seekRequestedAt?: number;
  volumeRequestedAt?: number;
}

const initialState: { session?: PlaybackSession } = {};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<PlaybackSession>) {
      state.session = action.payload;
    },
    sessionUpdated(state, action: PayloadAction<Partial<PlaybackSession>>) {
      if (state.session) Object.assign(state.session, action.payload);
    },
    sessionEnded(state) {
      state.session = undefined;
    },
  },
  selectors: {
    selectSession: ({ session }) => session,
    selectCastSession: ({ session }) => (session?.device ? session : undefined),
    selectCastItem: ({ session }) =>
      session?.device && isControllable(session) ? session.item : undefined,
    selectCastDevice: ({ session }) => session?.device,
  },
});

/** Tells whether the player holds the film and accepts commands. */
export function isControllable({ state }: PlaybackSession): boolean {
  return state === 'playing' || state === 'paused' || state === 'buffering';
}

export const { sessionStarted, sessionUpdated, sessionEnded } =
  playbackSlice.actions;
export const {
  selectSession,
  selectCastSession,
  selectCastItem,
  selectCastDevice,
} = playbackSlice.selectors;
