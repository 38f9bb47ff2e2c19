import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { appLifecycle } from '@/platform/appLifecycle';
import { keyValueStorage } from '@/platform/keyValueStorage';
import { createExpoVideo } from '@/platform/video/createExpoVideo';
import type { Services } from '@/services/types';
import { createFakeComponents } from './fakes/components/createFakeComponents';
import type { Fakes } from './fakes/createFakes';
import type { Scenario } from './scenarios/types';

const DEMO_CLIP_DURATION_SEC = 150;
const DEMO_CLIP_BYTES = 1_400_000;

/** Combines the fakes with those real adapters that also run in a browser. */
export function createDevServices(
  fakes: Fakes,
  scenario: Scenario | undefined,
): Services {
  simulateTime(fakes);
  fakes.sharing.copyToClipboard = async text => {
    await setStringAsync(text);
  };
  fakes.sharing.openUrl = async url =>
    url.startsWith('mailto:') && openURL(url);
  const services: Services = {
    ...fakes,
    appLifecycle,
    components: createFakeComponents(fakes),
  };

  if (!scenario?.hasFakePlayer) {
    const { videoPlayer, VideoView } = createExpoVideo();
    // In a browser, expo-video's own check for picture-in-picture throws.
    services.videoPlayer = {
      ...videoPlayer,
      supportsPictureInPicture: () => true,
    };
    services.components.VideoView = VideoView;
  }

  // A scenario always starts from nothing. Without one, a reload is a relaunch.
  if (!scenario) {
    services.keyValueStorage = keyValueStorage;
    services.secretStore = keyValueStorage;
    fakes.movieDb.setDelay(60);
    fakes.downloadFiles.getRemoteSize = url =>
      fakes.dlnaClient.findFileSize(url) ?? DEMO_CLIP_BYTES;
    fakes.googleCast.durationSec = DEMO_CLIP_DURATION_SEC;
    fakes.dlnaRenderer.durationSec = DEMO_CLIP_DURATION_SEC;
  }
  return services;
}

/** Lets searches and downloads take a while, and runs the clocks of the fake players. */
function simulateTime(fakes: Fakes): void {
  fakes.dlnaClient.searchDurationMs = 10_000;
  fakes.downloadFiles.stepCount = 50;
  fakes.downloadFiles.setDelay(300);
  setInterval(() => {
    for (const player of [
      fakes.googleCast,
      fakes.dlnaRenderer,
      fakes.videoPlayer,
    ]) {
      player.advanceTime(1);
    }
  }, 1000);
}
