import { isAnyOf } from '@reduxjs/toolkit';
import type { CastDevice } from '@/domain/cast';
import { getFailure, ServiceError } from '@/domain/failure';
import type { PlaybackItem } from '@/domain/playbackItem';
import { throwIfAborted } from '@/services/cancellation';
import type { RemoteFile } from '@/services/http/types';
import { castSaved } from '../cast/savedCastSlice';
import { selectFilmUserData } from '../filmUserData/slice';
import { runCancellable } from '../runCancellable';
import { resolveStream } from '../stream/resolveStream';
import type { AppThunk, AsyncAppThunk } from '../types';
import { getController } from './getController';
import { createFileItem, createFilmItem } from './playbackItem';
import { savePosition } from './savePosition';
import {
  type PlaybackSession,
  selectSession,
  sessionEnded,
  sessionStarted,
  sessionUpdated,
} from './slice';

export interface PlaybackOptions {
  /** Without one, the film plays on this device. */
  device?: CastDevice;
  /** Defaults to the film's resume position. */
  startPositionSec?: number;
}

export function playFilm(
  filmId: string,
  { device, startPositionSec }: PlaybackOptions = {},
): AsyncAppThunk {
  return async (dispatch, getState) => {
    dispatch(savePosition());
    const item = createFilmItem(getState(), filmId);
    const { positionSec = 0 } = selectFilmUserData(getState(), filmId) ?? {};
    if (item) {
      await dispatch(
        startSession(item, startPositionSec ?? positionSec, device),
      );
    }
  };
}

export function playKeptFile(localPath: string): AsyncAppThunk {
  return startSession(createFileItem(localPath), 0);
}

/** Continues the current film at the same second on `device`, or on this device without one. */
export function transferPlayback(device?: CastDevice): AsyncAppThunk {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    const positionSec = session.state === 'ended' ? 0 : session.positionSec;
    // The film may have gained or lost its download since the session started.
    const { filmId } = session.item;
    const item = (filmId && createFilmItem(getState(), filmId)) || session.item;
    await dispatch(startSession(item, positionSec, device));
  };
}

/** Replaces the current session. A failure becomes the new session's error state. */
function startSession(
  item: PlaybackItem,
  positionSec: number,
  device?: CastDevice,
): AsyncAppThunk {
  return async (dispatch, getState, services) => {
    const session: PlaybackSession = {
      item,
      device,
      state: 'connecting',
      positionSec,
      durationSec: item.filmId
        ? selectFilmUserData(getState(), item.filmId)?.durationSec
        : undefined,
      isLoadRequested: false,
      savesPosition: false,
    };
    const previous = selectSession(getState());
    dispatch(savePosition());
    dispatch(sessionStarted(session));
    // A controller replaces its own film, so only a different one needs stopping.
    if (
      previous &&
      getController(previous, services) !== getController(session, services)
    ) {
      dispatch(stopController(previous));
    }

    try {
      await dispatch(
        runCancellable(isAnyOf(sessionStarted, sessionEnded), signal =>
          dispatch(loadSession(session, signal)),
        ),
      );
    } catch (error) {
      const failure = getFailure(error);
      if (failure.kind === 'cancelled') return;
      dispatch(sessionUpdated({ state: 'error', failure }));
      dispatch(stopController(session));
    }
  };
}

function loadSession(
  { item, device, positionSec }: PlaybackSession,
  signal: AbortSignal,
): AsyncAppThunk {
  return async (dispatch, _getState, { castService, videoPlayer }) => {
    if (!device && !videoPlayer.canPlayMimeType(item.mimeType)) {
      const message = `Unsupported format: mimeType=${item.mimeType}`;
      throw new ServiceError({ kind: 'unsupportedFormat' }, message);
    }
    const file = await dispatch(resolveItemFile(item, device, signal));
    throwIfAborted(signal);
    const media = {
      ...file,
      mimeType: item.mimeType,
      title: item.title,
      year: item.year,
      posterUrl: item.posterUri,
      startPositionSec: positionSec,
    };

    dispatch(sessionUpdated({ isLoadRequested: true }));
    if (device) {
      dispatch(castSaved({ device, item, streamUrl: file.url }));
      await castService.loadMedia(device, media);
    } else {
      await videoPlayer.loadMedia(media);
    }
  };
}

/** This device prefers a download. A TV cannot read one, so it always streams. */
function resolveItemFile(
  { filmId, localPath }: PlaybackItem,
  device: CastDevice | undefined,
  signal: AbortSignal,
): AsyncAppThunk<RemoteFile> {
  return async (dispatch, _getState, { downloadFiles }) =>
    localPath && !device
      ? { url: downloadFiles.getFileUri(localPath), headers: {} }
      : dispatch(resolveStream(filmId, signal));
}

export function stopPlayback(): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    dispatch(savePosition());
    dispatch(sessionEnded());
    dispatch(stopController(session));
  };
}

export function stopLocalPlayback(): AppThunk {
  return (dispatch, getState) => {
    if (!selectSession(getState())?.device) dispatch(stopPlayback());
  };
}

function stopController(session: PlaybackSession): AppThunk {
  return (_dispatch, _getState, services) => {
    getController(session, services)
      .stopPlayback()
      .catch(() => {
        // Only a receiver that is already disconnected fails to stop.
      });
  };
}
