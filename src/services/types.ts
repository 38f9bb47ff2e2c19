import type { CastService } from './cast/types';
import type {
  AppLifecycle,
  Environment,
  NetworkMonitor,
  ScreenControl,
  Sharing,
} from './device/types';
import type { DlnaClient } from './dlna/types';
import type { FileDirectory } from './files/types';
import type { HttpDirectoryClient } from './httpDirectory/types';
import type { MediaFileClient } from './mediaFile/types';
import type { MovieDb } from './movieDb/types';
import type { NativeComponents } from './nativeComponents/types';
import type { VideoPlayer } from './playback/types';
import type { KeyValueStorage, SecretStore } from './storage/types';

/** What thunks and listeners receive as their extra argument. */
export interface StoreServices {
  httpDirectoryClient: HttpDirectoryClient;
  dlnaClient: DlnaClient;
  movieDb: MovieDb;
  mediaFileClient: MediaFileClient;
  castService: CastService;
  videoPlayer: VideoPlayer;
  imageFiles: FileDirectory;
  downloadFiles: FileDirectory;
  keyValueStorage: KeyValueStorage;
  secretStore: SecretStore;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  screenControl: ScreenControl;
  sharing: Sharing;
  environment: Environment;
  createId: () => string;
}

/** Everything outside the app's own logic. The entry point supplies it. */
export interface Services extends StoreServices {
  components: NativeComponents;
}
