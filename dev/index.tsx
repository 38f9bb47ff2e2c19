import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import type { RootNavigation } from '@/router/RootNavigator';
import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import type { AppStore } from '@/store/types';
import { createDevServices } from './createDevServices';
import { DEMO_PORT } from './demo/demoAddress';
import { createFakes } from './fakes/createFakes';
import { findScenario } from './scenarios';

const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const scenarioName =
  new URLSearchParams(globalThis.location?.search).get('scenario') ??
  process.env.EXPO_PUBLIC_SCENARIO;
const scenario = scenarioName ? findScenario(scenarioName) : undefined;

const fakes = createFakes(`http://${host}:${DEMO_PORT}`, axiosHttpClient);
const services = createDevServices(fakes, scenario);
scenario?.prepare?.(fakes, services);

async function startScenario(
  store: AppStore,
  navigation: RootNavigation,
): Promise<void> {
  if (!scenario) return;
  try {
    await scenario.start?.({ fakes, store, navigation });
    console.info(`Scenario ready: name=${scenario.name}`);
  } catch (error) {
    console.error(`Scenario failed: name=${scenario.name}`, error);
  }
}

registerRootComponent(() => (
  <App services={services} onReady={startScenario} />
));
