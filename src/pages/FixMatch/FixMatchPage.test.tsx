import { screen } from '@testing-library/react-native';
import {
  launchAppWithFilms,
  openFilm,
  pressButton,
  typeText,
} from '@test/support/testApp';

async function matchHomeVideoToAliens() {
  await launchAppWithFilms(['tape_07.mp4']);
  await openFilm('tape_07.mp4');
  await pressButton('Fix match');
  await typeText('Search the movie database', 'aliens');
  await pressButton(/^Aliens \(1986\), Fifty-seven years later/);
}

test('gives a film the details of the chosen result', async () => {
  await matchHomeVideoToAliens();

  expect(screen.getByText('1986 · 2 h 17 min')).toBeOnTheScreen();
});

test('undoes a manual match', async () => {
  await matchHomeVideoToAliens();

  await pressButton('Fix match');
  await pressButton('Undo');
  await pressButton('Back');

  expect(
    screen.getByRole('heading', { name: 'tape_07.mp4' }),
  ).toBeOnTheScreen();
});
