import { castScenarios } from './cast';
import { detailsScenarios } from './details';
import { dlnaScenarios } from './dlna';
import { downloadScenarios } from './downloads';
import { httpSourceScenarios } from './httpSource';
import { launchScenarios } from './launch';
import { libraryScenarios } from './library';
import { playerScenarios } from './player';
import { settingsScenarios } from './settings';
import { sourcesScenarios } from './sources';
import type { Scenario } from './types';

export const SCENARIOS: Scenario[] = [
  ...launchScenarios,
  ...sourcesScenarios,
  ...httpSourceScenarios,
  ...dlnaScenarios,
  ...libraryScenarios,
  ...detailsScenarios,
  ...playerScenarios,
  ...castScenarios,
  ...downloadScenarios,
  ...settingsScenarios,
];

export function findScenario(name: string): Scenario {
  const scenario = SCENARIOS.find(candidate => candidate.name === name);
  if (scenario) return scenario;
  const names = SCENARIOS.map(candidate => candidate.name).join(', ');
  throw new Error(`Unknown scenario: name=${name}. Expected one of: ${names}`);
}
