import { sourceUpdated } from '@/store/sources/slice';
import { saveDlnaSource } from '@/store/sources/thunks';
import { pressButton } from './support/browserInput';
import { downloadFilms } from './support/demoDownloads';
import { loadDemoLibrary, openTab } from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

async function openSourceList(app: RunningApp): Promise<void> {
  const { fakes, store } = app;
  await loadDemoLibrary(app);
  const [sourceId = ''] = fakes.dlnaClient.servers.map(
    server => store.dispatch(saveDlnaSource(server)).id,
  );
  store.dispatch(
    sourceUpdated({ sourceId, changes: { pinnedPath: '/Video/Films' } }),
  );
  openTab(app, 'Sources');
}

async function openSourceMenu(app: RunningApp): Promise<void> {
  await openSourceList(app);
  await pressButton('Options for Living room NAS');
}

export const sourcesScenarios: Scenario[] = [
  {
    name: 'sources-empty',
    expectedTexts: ['No sources yet', 'Find DLNA servers', 'Add HTTP folder'],
    isMainScreen: true,
  },
  {
    name: 'sources-list',
    start: openSourceList,
    expectedTexts: ['DLNA · Video › Films', 'DLNA · No folder pinned'],
    isMainScreen: true,
  },
  {
    name: 'sources-menu',
    start: openSourceMenu,
    expectedTexts: ['Rename', 'Edit address', 'Delete'],
  },
  {
    name: 'sources-rename',
    async start(app) {
      await openSourceMenu(app);
      await pressButton('Rename');
    },
    expectedTexts: ['Rename source'],
  },
  {
    name: 'sources-edit-address',
    async start(app) {
      await openSourceMenu(app);
      await pressButton('Edit address');
    },
    expectedTexts: ['Edit HTTP folder'],
  },
  {
    name: 'sources-delete',
    async start(app) {
      await openSourceMenu(app);
      await downloadFilms(app, ['Alien', 'Jaws']);
      await pressButton('Delete');
    },
    expectedTexts: ['Delete, keep copies', 'Delete source and copies'],
  },
];
