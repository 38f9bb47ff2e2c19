// The app bundle imports this file, so it must not import a Node module.

export const DEMO_PORT = 8090;

export const DEMO_DIRECTORY_PATH = '/films/';

/** Requires `DEMO_CREDENTIALS`. */
export const PRIVATE_DIRECTORY_PATH = '/private/';

export const DEMO_CREDENTIALS = { username: 'demo', password: 'popcorn' };
