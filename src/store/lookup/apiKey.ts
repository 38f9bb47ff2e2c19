import { ServiceError } from '@/domain/failure';
import type { MovieDbOptions } from '@/services/movieDb/types';
import { selectLanguage } from '../settings/slice';
import { reportError } from '../snackbar/thunks';
import type { AsyncAppThunk } from '../types';
import { apiKeyLoaded } from './slice';

const SECRET_KEY = 'movieDbApiKey';

export function loadApiKeyStatus(): AsyncAppThunk {
  return async (dispatch, _getState, { secretStore, environment }) => {
    const isStored = !!(await secretStore.getItem(SECRET_KEY));
    const isBundled = !!environment.bundledApiKey;
    dispatch(apiKeyLoaded({ isStored, isBundled }));
  };
}

export function readMovieDbOptions(
  signal?: AbortSignal,
): AsyncAppThunk<MovieDbOptions> {
  return async (_dispatch, getState, { secretStore, environment }) => {
    const apiKey =
      (await secretStore.getItem(SECRET_KEY)) ?? environment.bundledApiKey;
    if (!apiKey) {
      throw new ServiceError({ kind: 'unauthorized' }, 'No API key is set');
    }
    const language = selectLanguage(getState()) ?? environment.deviceLanguage;
    return { apiKey, language, signal };
  };
}

/** Stores `enteredKey` if the movie database accepts it, and rejects otherwise. */
export function saveApiKey(
  enteredKey: string,
  signal?: AbortSignal,
): AsyncAppThunk {
  return async (dispatch, _getState, { movieDb, secretStore }) => {
    // A long token copied from a web page can contain line breaks.
    const apiKey = enteredKey.replace(/\s/g, '');
    await movieDb.validateApiKey(apiKey, signal);
    await secretStore.setItem(SECRET_KEY, apiKey);
    await dispatch(loadApiKeyStatus());
  };
}

export function removeApiKey(): AsyncAppThunk {
  return async (dispatch, _getState, { secretStore }) => {
    try {
      await secretStore.removeItem(SECRET_KEY);
      await dispatch(loadApiKeyStatus());
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
