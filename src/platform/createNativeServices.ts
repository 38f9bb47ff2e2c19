import { Directory, Paths } from 'expo-file-system';
import { createCastService } from '@/services/cast/createCastService';
import { createDlnaClient } from '@/services/dlna/createDlnaClient';
import { createDlnaRendererProtocol } from '@/services/dlnaRenderer/createDlnaRendererProtocol';
import { axiosHttpClient as httpClient } from '@/services/http/axiosHttpClient';
import { createHttpDirectoryClient } from '@/services/httpDirectory/createHttpDirectoryClient';
import { createMediaFileClient } from '@/services/mediaFile/createMediaFileClient';
import { createTmdbClient } from '@/services/movieDb/createTmdbClient';
import type { Services } from '@/services/types';
import { appLifecycle } from './appLifecycle';
import { createId } from './createId';
import { createFileDirectory } from './files/createFileDirectory';
import {
  DOWNLOADS_DIRECTORY_NAME,
  IMAGES_DIRECTORY_NAME,
} from './files/directoryNames';
import { getEnvironment } from './getEnvironment';
import { createGoogleCastProtocol } from './googleCast/createGoogleCastProtocol';
import { GoogleCastButton } from './googleCast/GoogleCastButton';
import { keyValueStorage } from './keyValueStorage';
import { networkMonitor } from './networkMonitor';
import { Pager } from './Pager';
import { screenControl } from './screenControl';
import { secretStore } from './secretStore';
import { sharing } from './sharing';
import { createUdpSocket } from './udpSocket';
import { createExpoVideo } from './video/createExpoVideo';

export function createNativeServices(): Services {
  const { videoPlayer, VideoView, AirPlayButton } = createExpoVideo();
  // Android's manifest cannot give phones and tablets different orientations.
  void screenControl.unlockOrientation();

  return {
    httpDirectoryClient: createHttpDirectoryClient(httpClient),
    dlnaClient: createDlnaClient({ httpClient, createUdpSocket }),
    movieDb: createTmdbClient(httpClient),
    mediaFileClient: createMediaFileClient(httpClient),
    castService: createCastService({
      googleCast: createGoogleCastProtocol(),
      dlna: createDlnaRendererProtocol({ httpClient, createUdpSocket }),
    }),
    videoPlayer,
    imageFiles: createFileDirectory(
      new Directory(Paths.cache, IMAGES_DIRECTORY_NAME),
      'foreground',
    ),
    downloadFiles: createFileDirectory(
      new Directory(Paths.document, DOWNLOADS_DIRECTORY_NAME),
      'background',
    ),
    keyValueStorage,
    secretStore,
    networkMonitor,
    appLifecycle,
    screenControl,
    sharing,
    environment: getEnvironment(),
    createId,
    components: {
      Pager,
      VideoView,
      CastButton: GoogleCastButton,
      AirPlayButton,
    },
  };
}
