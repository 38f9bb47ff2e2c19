import { castPromptOpened } from '@/store/cast/slice';
import type { Scenario } from './types';

export const launchScenarios: Scenario[] = [
  {
    name: 'launch-splash',
    prepare: fakes => fakes.keyValueStorage.hangAfter(0),
    expectedTexts: ['Reelbeam is starting'],
  },
  {
    name: 'launch-unreadable-data',
    prepare: fakes => fakes.keyValueStorage.values.set('persist:userData', '{'),
    expectedTexts: ['Your library couldn’t be opened', 'Retry'],
  },
  {
    name: 'launch-unexpected-error',
    prepare(_, services) {
      services.components.CastButton = () => {
        throw new Error('Simulated render error');
      };
    },
    start({ store }) {
      store.dispatch(castPromptOpened({ step: 'chooseDevice', request: {} }));
    },
    expectedTexts: ['Something went wrong', 'Restart'],
    expectedError: 'Simulated render error',
  },
];
