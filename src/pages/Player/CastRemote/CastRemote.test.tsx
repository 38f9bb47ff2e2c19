import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  launchAppWithFilms,
  openFilm,
  pressButton,
  relaunchApp,
  typeText,
} from '@test/support/testApp';
import { ALIEN } from '@test/support/testStore';

async function castAlien(app, rowName = /^Living Room TV/) {
  await openFilm('Alien');
  await pressButton('Cast');
  await pressButton(rowName);
  act(() => app.googleCast.advanceTime(100));
  return app;
}

async function launchAndCast() {
  return castAlien(await launchAppWithFilms([ALIEN]));
}

test('sets the volume of the TV', async () => {
  const { googleCast } = await launchAndCast();

  fireEvent(screen.getByTestId('TV volume slider'), 'valueChange', 0.3);
  await advanceTime();

  expect(googleCast.volume).toBe(0.3);
});

test('Stop stops the TV and closes the remote', async () => {
  const { googleCast } = await launchAndCast();

  await pressButton('Stop');

  expect(googleCast.state).toBe('idle');
  expect(screen.getByRole('button', { name: 'Resume here' })).toBeOnTheScreen();
});

test('shows the load error of the TV', async () => {
  const app = await launchAppWithFilms([ALIEN]);
  app.googleCast.setFailure({ kind: 'receiverLoadFailed' });

  await castAlien(app);

  expect(
    screen.getByText(
      'The TV could not play this file – try re-encoding to a standard MP4.',
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['http://localhost/', /^The TV can’t reach a localhost address/],
  ['http://nas.local/', /^This TV usually can’t find a server by its name/],
])(
  'explains a failed cast from %s and offers to edit the address',
  async (address, expectedText) => {
    const app = await launchApp();
    app.httpClient.setDirectory(address, { [ALIEN]: 1 });
    app.googleCast.setFailure({ kind: 'receiverLoadFailed' });
    await pressButton('Add HTTP folder');
    await typeText('Folder address', address);
    await pressButton('Save');

    await castAlien(app);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Edit address');

    expect(screen.getByLabelText('Folder address')).toHaveDisplayValue(address);
  },
);

test('offers to resume on this device after a lost connection', async () => {
  const { googleCast, videoPlayer } = await launchAndCast();
  act(() =>
    googleCast.emitEvent({
      type: 'failed',
      failure: { kind: 'connectionLost' },
    }),
  );

  await pressButton('Resume on this device');

  expect(videoPlayer).toMatchObject({ state: 'playing', positionSec: 100 });
});

test('casts to a device chosen in Google’s own dialog', async () => {
  const { googleCast } = await castAlien(
    await launchAppWithFilms([ALIEN]),
    /^Chromecast not listed/,
  );

  expect(googleCast.state).toBe('playing');
});

test('casts without asking to a TV chosen in the Library', async () => {
  const { dlnaRenderer } = await launchAppWithFilms([ALIEN]);
  await pressButton('Choose a TV');
  await pressButton(/^Bedroom TV/);

  await openFilm('Alien');
  await pressButton('Cast');

  expect(dlnaRenderer.state).toBe('playing');
});

test('warns before casting a film with DTS sound', async () => {
  const { googleCast } = await castAlien(
    await launchAppWithFilms(['Alien.1979.mkv']),
  );

  expect(screen.getByText('The TV may play no sound')).toBeOnTheScreen();
  expect(googleCast.loadCount).toBe(0);
});

test('casts at once while the format probe is unanswered', async () => {
  const app = await launchAppWithFilms(['Alien.1979.mkv']);
  app.mediaFileClient.hangAfter(0);

  await castAlien(app);

  expect(app.googleCast.state).toBe('playing');
});

test('after a relaunch, the mini controller pauses the TV', async () => {
  const { googleCast } = await relaunchApp(await launchAndCast());

  await pressButton('Pause');

  expect(googleCast.state).toBe('paused');
});

test('the mini controller opens the remote', async () => {
  await launchAndCast();
  await pressButton('Close the remote');
  await pressButton('Back');

  await pressButton('Open the remote, Alien, Casting to Living Room TV');

  expect(
    screen.getByRole('adjustable', { name: 'TV volume' }),
  ).toBeOnTheScreen();
});

test('the details of a film that is being cast lead back to the remote', async () => {
  await launchAndCast();
  await pressButton('Close the remote');

  await pressButton('Remote');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
