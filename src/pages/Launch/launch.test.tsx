import { screen } from '@testing-library/react-native';
import { getCardLabels, launchApp, pressButton } from '@test/support/testApp';
import { ALIEN, createScannedLibrary } from '@test/support/testStore';

async function createClosedApp() {
  const app = await createScannedLibrary([ALIEN]);
  app.store.close();
  return app;
}

test('Retry opens the library after a failed read', async () => {
  const app = await createClosedApp();
  app.keyValueStorage.setFailure({ kind: 'unexpected' }, 1);
  await launchApp(app);

  await pressButton('Retry');

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});

test('the viewer can reset corrupt data', async () => {
  const app = await createClosedApp();
  app.keyValueStorage.values.set('persist:userData', '{');
  await launchApp(app);

  await pressButton('Reset Reelbeam…');
  await pressButton('Erase and reset');

  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
});

test('Restart returns to the library after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp(await createClosedApp(), {
    CastButton() {
      throw new Error('Render failed');
    },
  });
  await pressButton('Choose a TV');

  await pressButton('Restart');

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});
