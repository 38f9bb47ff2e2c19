import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCardLabels,
  launchApp,
  pressButton,
  typeText,
} from '@test/support/testApp';
import {
  ALIEN,
  BASE_URL,
  JAWS,
  MOON,
  setServerFiles,
} from '@test/support/testStore';

const CREDENTIALS = { username: 'demo', password: 'secret' };

async function openForm({
  address = BASE_URL,
  files = [ALIEN],
  credentials,
} = {}) {
  const app = await launchApp();
  setServerFiles(app, files, credentials);
  await pressButton('Add HTTP folder');
  await typeText('Folder address', address);
  return app;
}

test.each([
  ['nas/films', 'The address must start with http:// or https://.'],
  [
    'http://nas:port/',
    'The server’s name or port in this address isn’t valid.',
  ],
  ['http://192.168.1.99/', /^The server can’t be reached/],
  [`${BASE_URL}missing/`, 'The server has nothing at this address.'],
])('Test names the cause for %s', async (address, expectedText) => {
  await openForm({ address });

  await pressButton('Test');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Test counts the films and names the first ones', async () => {
  await openForm({ files: [ALIEN, JAWS, MOON, 'Up.mp4'] });

  await pressButton('Test');

  expect(screen.getByText('Found 4 films')).toBeOnTheScreen();
  expect(screen.getByText('Alien, Jaws, Moon and 1 more')).toBeOnTheScreen();
});

test('accepts spaces, an upper-case scheme and a missing slash', async () => {
  await openForm({ address: '  HTTP://192.168.1.20/films ' });

  await pressButton('Save');

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});

test('skips subdirectories when the switch is off', async () => {
  await openForm({ files: [ALIEN, `More/${JAWS}`] });

  fireEvent(
    screen.getByRole('switch', { name: 'Include subfolders' }),
    'valueChange',
    false,
  );
  await pressButton('Save');

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});

test('asks for credentials when the server answers 401', async () => {
  await openForm({ credentials: CREDENTIALS });
  await pressButton('Save');

  await typeText('User name', 'demo');
  await typeText('Password', 'secret');
  await pressButton('Save');

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});

test('moves credentials from the address into their own fields', async () => {
  await openForm({
    address: 'http://demo:secret@192.168.1.20/films/',
    credentials: CREDENTIALS,
  });

  await pressButton('Test');

  expect(screen.getByLabelText('Folder address')).toHaveDisplayValue(BASE_URL);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

test('can save a server that is switched off', async () => {
  await openForm({ address: 'http://192.168.1.99/' });
  await pressButton('Save');

  await pressButton('Save anyway');

  expect(screen.getByText('Can’t open 192.168.1.99')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await openForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
});
