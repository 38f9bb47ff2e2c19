import { expect } from '@playwright/test';
import { SCENARIOS } from '../../dev/scenarios';
import { test } from './fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_WAIT_MS = 700;

const PHONE = {
  name: 'phone',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  name: 'small-phone',
  width: 320,
  height: 568,
  insets: { top: 20 },
};
const TABLETS = [
  {
    name: 'tablet-portrait',
    width: 820,
    height: 1180,
    insets: { top: 24, bottom: 20 },
  },
  {
    name: 'tablet-landscape',
    width: 1180,
    height: 820,
    insets: { top: 24, bottom: 20 },
  },
];

function rotatePhone({ name, width, height, insets }) {
  const notchInsets = { left: insets.top, right: insets.top, bottom: 21 };
  return {
    name,
    width: height,
    height: width,
    insets: insets.bottom ? notchInsets : {},
  };
}

function listDevices({ isMainScreen, isLandscape }) {
  const phones = isMainScreen ? [PHONE, SMALL_PHONE] : [PHONE];
  return [
    ...(isLandscape ? phones.map(rotatePhone) : phones),
    ...(isMainScreen ? TABLETS : []),
  ];
}

async function openScenario(page, scenario, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const readyMessage =
    scenario.start &&
    page.waitForEvent('console', {
      predicate: message => message.text().startsWith('Scenario '),
      timeout: 0,
    });
  await page.goto(`/?scenario=${scenario.name}`);
  await readyMessage;
}

function locateText(page, text) {
  const hiddenElements = '[aria-hidden="true"] *';
  return page
    .getByText(text)
    .or(page.getByLabel(text))
    .and(page.locator(`:visible:not(${hiddenElements})`))
    .first();
}

for (const scenario of SCENARIOS) {
  for (const device of listDevices(scenario)) {
    test(`${scenario.name} on ${device.name}`, async ({ page, pageErrors }) => {
      await openScenario(page, scenario, device);

      for (const text of scenario.expectedTexts) {
        await expect(locateText(page, text)).toBeInViewport();
      }
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${device.name}/${scenario.name}.png`,
        animations: 'disabled',
        // Expo's development overlay would cover the app's own error page.
        style: '#error-toast, #error-overlay { display: none }',
      });

      const { expectedError } = scenario;
      expect(
        pageErrors.filter(
          error => !expectedError || !error.includes(expectedError),
        ),
      ).toEqual([]);
    });
  }
}
