import { combineReducers } from '@reduxjs/toolkit';
import { appSlice } from './app/slice';
import { browseSlice } from './browse/slice';
import { savedCastSlice } from './cast/savedCastSlice';
import { castSlice } from './cast/slice';
import { catalogReducer } from './catalog/slice';
import { downloadsSlice } from './downloads/slice';
import { downloadStatusSlice } from './downloads/statusSlice';
import { filmUserDataSlice } from './filmUserData/slice';
import { librarySlice } from './library/slice';
import { lookupSlice } from './lookup/slice';
import { playbackSlice } from './playback/slice';
import { scanSlice } from './scan/slice';
import { settingsSlice } from './settings/slice';
import { snackbarSlice } from './snackbar/slice';
import { sourcesSlice } from './sources/slice';

export const rootReducer = combineReducers({
  // User data: see persistence/userData.ts.
  sources: sourcesSlice.reducer,
  settings: settingsSlice.reducer,
  filmUserData: filmUserDataSlice.reducer,
  downloads: downloadsSlice.reducer,
  savedCast: savedCastSlice.reducer,

  // Cache: see persistence/catalogStorage.ts.
  catalog: catalogReducer,

  // Not stored.
  app: appSlice.reducer,
  browse: browseSlice.reducer,
  cast: castSlice.reducer,
  downloadStatus: downloadStatusSlice.reducer,
  library: librarySlice.reducer,
  lookup: lookupSlice.reducer,
  playback: playbackSlice.reducer,
  scan: scanSlice.reducer,
  snackbar: snackbarSlice.reducer,
});
