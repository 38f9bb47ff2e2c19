import type { RootNavigation } from '@/router/RootNavigator';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/types';
import type { Fakes } from '../fakes/createFakes';

export interface RunningApp {
  fakes: Fakes;
  store: AppStore;
  navigation: RootNavigation;
}

/** A named state of the app, reached from a first launch through the app's own logic. */
export interface Scenario {
  name: string;
  /** Runs before the app is rendered. */
  prepare?: (fakes: Fakes, services: Services) => void;
  /** Runs once the first page is on screen. */
  start?: (app: RunningApp) => Promise<unknown> | void;
  /** Texts or accessibility labels that the state shows. The screenshot test asserts them. */
  expectedTexts: string[];
  /** The one console error that belongs to the state. */
  expectedError?: string;
  /** Also captured on a small phone and on a tablet. */
  isMainScreen?: boolean;
  /** Captured in landscape on a phone. */
  isLandscape?: boolean;
  /** Replaces expo-video, so that the scenario controls the player's state. */
  hasFakePlayer?: boolean;
}
