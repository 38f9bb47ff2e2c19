import { createAction } from '@reduxjs/toolkit';

/** The image with this URL is on screen. */
export const imageRequested = createAction<string>('images/requested');

export const imageCacheCleared = createAction('images/cacheCleared');
