import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

test.each([
  ['active', ['inactive', 'active'], []],
  ['active', ['inactive', 'background', 'inactive', 'active'], [false, true]],
  ['background', ['active'], [true]],
])('from %s, reports %j as %j', (initialState, appStates, expected) => {
  AppState.currentState = initialState;
  const reportedValues = [];
  appLifecycle.subscribe(isForeground => reportedValues.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  for (const appState of appStates) emitChange(appState);

  expect(reportedValues).toEqual(expected);
});
