import { nanoid } from '@reduxjs/toolkit';
import { createCastService } from '@/services/cast/createCastService';
import { createEmitter, type Emitter } from '@/services/emitter';
import type { HttpClient } from '@/services/http/types';
import { createHttpDirectoryClient } from '@/services/httpDirectory/createHttpDirectoryClient';
import type { StoreServices } from '@/services/types';
import packageJson from '../../package.json';
import {
  createDemoMovies,
  createDemoTree,
  createDemoTv,
  getDemoFileSize,
} from './demoData';
import { FakeCastProtocol } from './fakeCastProtocol';
import {
  FakeNetworkMonitor,
  FakeScreenControl,
  FakeSharing,
} from './fakeDevice';
import { createFakeServer, FakeDlnaClient } from './fakeDlnaClient';
import { FakeFileDirectory } from './fakeFileDirectory';
import { FakeHttpClient } from './fakeHttpClient';
import { FakeMediaFileClient } from './fakeMediaFileClient';
import { DEMO_API_KEY, FakeMovieDb } from './fakeMovieDb';
import { FakeStorage } from './fakeStorage';
import { FakeVideoPlayer } from './fakeVideoPlayer';

const IMAGE_BYTES = 100_000;

/** The store's services, with the controls of each fake. The listing parser and the cast routing are the real ones. */
export interface Fakes extends StoreServices {
  /** The origin of the demo films and their artwork. */
  origin: string;
  httpClient: FakeHttpClient;
  googleCast: FakeCastProtocol;
  dlnaRenderer: FakeCastProtocol;
  dlnaClient: FakeDlnaClient;
  movieDb: FakeMovieDb;
  mediaFileClient: FakeMediaFileClient;
  videoPlayer: FakeVideoPlayer;
  imageFiles: FakeFileDirectory;
  downloadFiles: FakeFileDirectory;
  keyValueStorage: FakeStorage;
  secretStore: FakeStorage;
  networkMonitor: FakeNetworkMonitor;
  appLifecycle: Emitter<boolean>;
  screenControl: FakeScreenControl;
  sharing: FakeSharing;
}

export function createFakes(origin: string, upstream?: HttpClient): Fakes {
  const httpClient = new FakeHttpClient(upstream);

  const movieDb = new FakeMovieDb();
  movieDb.movies = createDemoMovies(origin);

  const dlnaClient = new FakeDlnaClient(`${origin}/media/`);
  dlnaClient.servers = [
    createFakeServer('DiskStation', '192.168.1.20'),
    createFakeServer('Study PC', '192.168.1.42'),
  ];
  dlnaClient.setTree(createDemoTree());

  // The TVs share the films' host, so they can play a loopback URL when that host is loopback.
  const { hostname } = new URL(origin);
  const googleCast = new FakeCastProtocol();
  googleCast.devices = [createDemoTv('googleCast', hostname)];
  const dlnaRenderer = new FakeCastProtocol();
  dlnaRenderer.devices = [createDemoTv('dlna', hostname)];

  return {
    origin,
    httpClient,
    googleCast,
    dlnaRenderer,
    dlnaClient,
    movieDb,
    httpDirectoryClient: createHttpDirectoryClient(httpClient),
    castService: createCastService({ googleCast, dlna: dlnaRenderer }),
    mediaFileClient: new FakeMediaFileClient(),
    videoPlayer: new FakeVideoPlayer(),
    imageFiles: new FakeFileDirectory(() => IMAGE_BYTES),
    downloadFiles: new FakeFileDirectory(getDemoFileSize),
    keyValueStorage: new FakeStorage(),
    secretStore: new FakeStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    appLifecycle: createEmitter(),
    screenControl: new FakeScreenControl(),
    sharing: new FakeSharing(),
    environment: {
      appVersion: packageJson.version,
      deviceLanguage: 'en-GB',
      bundledApiKey: DEMO_API_KEY,
    },
    createId: nanoid,
  };
}
