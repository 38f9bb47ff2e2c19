import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeComponents } from '@dev/fakes/components/createFakeComponents';
import { App } from '@/App';
import { Pager } from '@/platform/Pager';
import { createScannedLibrary, createTestFakes } from './testStore';

/** Shorter than a snackbar's life and than the delay after which the player hides its controls. */
const INTERACTION_WAIT_MS = 400;

export function advanceTime(durationMs = INTERACTION_WAIT_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `fakes`, with the real pager. Returns `fakes` with the app's store. */
export async function launchApp(fakes = createTestFakes(), components = {}) {
  const services = {
    ...fakes,
    components: { ...createFakeComponents(fakes), Pager, ...components },
  };
  const app = { ...fakes };
  render(<App services={services} onReady={store => (app.store = store)} />);
  await advanceTime(0);
  await advanceTime();
  return app;
}

export async function relaunchApp(app) {
  await act(async () => app.appLifecycle.emit(false));
  await advanceTime(0);
  screen.unmount();
  return launchApp(app);
}

/** Launches an app that scanned `files` during an earlier launch. */
export async function launchAppWithFilms(files, options) {
  const earlierLaunch = await createScannedLibrary(files, options);
  earlierLaunch.store.close();
  return launchApp(earlierLaunch);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole(/button|radio|tab/, { name }));
  await advanceTime(0);
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function openFilm(title) {
  return pressButton(new RegExp(`^${title},`));
}

/** The accessibility labels of the Library's cards, in alphabetical order. */
export function getCardLabels() {
  return screen
    .queryAllByTestId('film-card')
    .map(card => card.props.accessibilityLabel)
    .sort();
}

/** Sends the events of a swipe that ends on the pager's page `pageIndex`. */
export async function swipeToPage(pageIndex) {
  const pager = screen.UNSAFE_getByType('RNCViewPager');
  fireEvent(pager, 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });
  fireEvent(pager, 'pageSelected', { nativeEvent: { position: pageIndex } });
  fireEvent(pager, 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'idle' },
  });
  await advanceTime();
}
