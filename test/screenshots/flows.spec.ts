// These flows use the real HTTP client, demo server and video player.
import { expect } from '@playwright/test';
import { test } from './fixtures';

const DEMO_ORIGIN = 'http://127.0.0.1:8090';

function clickControl(page, name) {
  return page
    .getByRole('button', { name, exact: true })
    .or(page.getByRole('radio', { name }))
    .click();
}

async function addDemoSource(page, address = `${DEMO_ORIGIN}/films`) {
  await page.goto('/');
  await clickControl(page, 'Add HTTP folder');
  await page.getByLabel('Folder address').fill(address);
  await clickControl(page, 'Save');
}

function getVideoState(page) {
  return page.locator('video').evaluate(video => ({
    positionSec: video.currentTime,
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
  }));
}

test('a first launch leads to a playing clip, and on to the remote', async ({
  page,
  pageErrors,
}) => {
  await addDemoSource(page);
  await clickControl(page, 'Alien, 1979');
  await clickControl(page, 'Play here');
  await clickControl(page, 'Skip forward 30 seconds');
  await expect
    .poll(async () => (await getVideoState(page)).positionSec)
    .toBeGreaterThan(30.2);
  expect((await getVideoState(page)).frameCount).toBeGreaterThan(0);
  // The controls are shown while the film is paused.
  await page.locator('video').evaluate(video => video.pause());

  await clickControl(page, 'Choose a TV');
  await clickControl(page, 'Bedroom TV');

  await expect(page.getByText('Casting', { exact: true })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:[3-5]\d of 2:30$/,
  );
  expect(pageErrors).toEqual([]);
});

test('a reload opens the library with its highlight', async ({
  page,
  pageErrors,
}) => {
  await addDemoSource(page);
  await clickControl(page, 'Alien, 1979');
  await clickControl(page, 'Highlight');

  await page.reload();

  await expect(page.getByLabel('Alien, 1979, highlighted')).toBeVisible();
  expect(pageErrors).toEqual([]);
});

test('a horizontal scroll moves to the next film', async ({
  page,
  pageErrors,
}) => {
  await addDemoSource(page);
  await clickControl(page, 'Alien, 1979');
  await page.getByRole('button', { name: 'Copy URL' }).hover();

  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('heading', { name: 'Amélie' })).toBeInViewport();
  expect(pageErrors).toEqual([]);
});

test('an address with the test login opens the private folder', async ({
  page,
  pageErrors,
}) => {
  await addDemoSource(page, 'http://demo:popcorn@127.0.0.1:8090/private/');

  await expect(page.getByText('6 films', { exact: true })).toBeVisible();
  expect(pageErrors).toEqual([]);
});

test('fast typing and deleting on a slow device leaves the grid whole', async ({
  page,
  pageErrors,
}) => {
  await addDemoSource(page);
  await page.getByLabel('Search films').click();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  for (const query of ['alien', 'zzz', 'comedy']) {
    await page.keyboard.type(query);
    for (let index = 0; index < query.length; index += 1) {
      await page.keyboard.press('Backspace');
    }
  }

  await expect(page.getByLabel('Alien, 1979')).toBeInViewport();
  expect(pageErrors).toEqual([]);
});

test('the grid returns after an empty listing', async ({
  page,
  pageErrors,
}) => {
  await addDemoSource(page);
  await expect(page.getByText('28 films', { exact: true })).toBeVisible();
  const emptyListing = {
    body: '<title>Index of /</title>',
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  await page.route(
    `${DEMO_ORIGIN}/films/`,
    route => route.fulfill(emptyListing),
    { times: 1 },
  );
  await clickControl(page, 'More options');
  await clickControl(page, /^Rescan,/);

  await clickControl(page, 'Rescan');

  await expect(page.getByLabel('Alien, 1979')).toBeInViewport();
  expect(pageErrors).toEqual([]);
});

test('the grid follows a change of the pinned container', async ({
  page,
  pageErrors,
}) => {
  await page.goto('/');
  for (const name of [
    'Find DLNA servers',
    /^DiskStation/,
    /^Video/,
    /^Films/,
    /^Classics/,
    'Pin this folder',
  ]) {
    await clickControl(page, name);
  }
  await page.getByLabel('Sources', { exact: true }).click();

  for (const name of [
    'Options for DiskStation',
    'Change pinned folder',
    /^Video/,
    /^Films/,
    'Pin this folder',
  ]) {
    await clickControl(page, name);
  }

  await expect(page.getByLabel('Alien, 1979')).toBeInViewport();
  expect(pageErrors).toEqual([]);
});
