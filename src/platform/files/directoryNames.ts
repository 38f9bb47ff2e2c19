/** In the cache directory. */
export const IMAGES_DIRECTORY_NAME = 'images';

/** In the document directory. app.config.ts repeats it for the backup and sharing rules. */
export const DOWNLOADS_DIRECTORY_NAME = 'downloads';
