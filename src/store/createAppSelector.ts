import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from './types';

/** Caches the last result only. The default memoizer would retain a film list for every query ever typed. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: 'never' },
}).withTypes<RootState>();
