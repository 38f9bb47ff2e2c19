import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  advanceTime,
  launchAppWithFilms,
  openFilm,
  pressButton,
  typeText,
} from '@test/support/testApp';
import { ALIEN } from '@test/support/testStore';

async function openSourceMenu() {
  await pressButton('Sources');
  await pressButton('Options for Home NAS');
}

test('a long press opens the menu of a source', async () => {
  await launchAppWithFilms([ALIEN]);
  await pressButton('Sources');

  fireEvent(
    screen.getByRole('button', { name: /^Home NAS, HTTP/ }),
    'longPress',
  );
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('the back button of Android closes the sheet and stays on the page', async () => {
  await launchAppWithFilms([ALIEN]);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSourceMenu();
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Rename')).toBeNull();
});

test('renames a source', async () => {
  await launchAppWithFilms([ALIEN]);
  await openSourceMenu();

  await pressButton('Rename');
  await typeText('Name', ' Attic ');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Options for Attic' }),
  ).toBeOnTheScreen();
});

test('editing an address keeps the stored credentials', async () => {
  const credentials = { username: 'demo', password: 'secret' };
  const { secretStore } = await launchAppWithFilms([ALIEN], { credentials });
  await openSourceMenu();

  await pressButton('Edit address');
  await pressButton('Save');

  expect([...secretStore.values.values()]).toEqual([
    '{"username":"demo","password":"secret"}',
  ]);
});

test('deleting the last source returns to the empty state', async () => {
  await launchAppWithFilms([ALIEN]);
  await openSourceMenu();

  await pressButton('Delete');
  await pressButton('Delete source');

  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
});

test.each([
  ['Delete, keep copies', 'Alien (1979)'],
  ['Delete source and copies', 'Take films with you'],
])('after "%s", Downloads shows "%s"', async (choice, expectedText) => {
  await launchAppWithFilms([ALIEN]);
  await openFilm('Alien');
  await pressButton('Copy to device');
  await pressButton('Back');
  await openSourceMenu();

  await pressButton('Delete');
  await pressButton(choice);
  await pressButton('Downloads');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the stored password does not follow the address to another server', async () => {
  const credentials = { username: 'demo', password: 'secret' };
  await launchAppWithFilms([ALIEN], { credentials });
  await openSourceMenu();
  await pressButton('Edit address');

  await typeText('Folder address', 'http://192.168.1.77/films/');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('adding a protected source again opens it without asking for its login', async () => {
  const credentials = { username: 'demo', password: 'secret' };
  await launchAppWithFilms([ALIEN], { credentials });
  await pressButton('Sources');
  await pressButton(/^Add HTTP folder/);

  await typeText('Folder address', 'http://192.168.1.20/films');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Alien, 1979' })).toBeOnTheScreen();
});
