import type { Fakes } from '../fakes/createFakes';
import { pressButton } from './support/browserInput';
import { downloadFilms, startDownloads } from './support/demoDownloads';
import { loadDemoLibrary, openDetails, openTab } from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

function failFirstTransfer({ downloadFiles }: Fakes): void {
  downloadFiles.setFailure({ kind: 'transferInterrupted' }, 1);
}

async function openDownloads(app: RunningApp): Promise<void> {
  await loadDemoLibrary(app);
  await downloadFilms(app, ['Alien', 'Jaws']);
  openTab(app, 'Downloads');
}

async function showActiveDownload(
  app: RunningApp,
  title: string,
): Promise<void> {
  await loadDemoLibrary(app);
  await startDownloads(app, ['Dune', 'Moon']);
  await openDetails(app, title);
}

async function downloadFromDetails(app: RunningApp): Promise<void> {
  await loadDemoLibrary(app);
  await openDetails(app, 'Blade Runner');
  await downloadFilms(app, ['Blade Runner']);
}

export const downloadScenarios: Scenario[] = [
  {
    name: 'details-download-queued',
    start: app => showActiveDownload(app, 'Moon'),
    expectedTexts: ['Waiting · 3.5 GB', 'Cancel'],
  },
  {
    name: 'details-download-running',
    start: app => showActiveDownload(app, 'Dune'),
    expectedTexts: ['2.3 GB of 5.6 GB · 3 min left', 'Cancel'],
  },
  {
    name: 'details-download-done',
    start: downloadFromDetails,
    expectedTexts: ['On this device'],
  },
  {
    name: 'details-download-failed',
    prepare: failFirstTransfer,
    start: downloadFromDetails,
    expectedTexts: ['The copy failed', 'The connection was lost.', 'Retry'],
  },
  {
    name: 'details-insufficient-space',
    prepare({ downloadFiles }) {
      downloadFiles.capacityBytes = 1_800_000_000;
    },
    start: downloadFromDetails,
    expectedTexts: ['Not enough space', 'This copy needs 4.3 GB'],
  },
  {
    name: 'downloads-empty',
    start: app => openTab(app, 'Downloads'),
    expectedTexts: ['Take films with you', '64 GB free'],
  },
  {
    name: 'downloads-running-and-queued',
    async start(app) {
      await openDownloads(app);
      await startDownloads(app, ['Dune', 'Moon']);
    },
    expectedTexts: ['Copying', '3 min left', 'Waiting · 3.5 GB'],
    isMainScreen: true,
  },
  {
    name: 'downloads-done',
    start: openDownloads,
    expectedTexts: ['8.7 GB used', '1979 · 4.2 GB'],
  },
  {
    name: 'downloads-failed',
    prepare: failFirstTransfer,
    start: openDownloads,
    expectedTexts: ['The connection was lost.', 'Retry'],
  },
  {
    name: 'downloads-menu',
    async start(app) {
      await openDownloads(app);
      await pressButton('Options for Alien');
    },
    expectedTexts: ['Play offline', 'Share file', 'Delete'],
  },
  {
    name: 'downloads-delete',
    async start(app) {
      await openDownloads(app);
      await pressButton('Options for Alien');
      await pressButton('Delete');
    },
    expectedTexts: ['Delete Alien?', 'This frees 4.2 GB'],
  },
];
