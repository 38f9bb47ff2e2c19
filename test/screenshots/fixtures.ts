import { test as baseTest } from '@playwright/test';

export const test = baseTest.extend({
  /** The page's console errors, uncaught errors and requests to hosts other than loopback, which are blocked. */
  pageErrors: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') pageErrors.push(message.text());
    });
    await page.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, route => {
      pageErrors.push(`Blocked request: url=${route.request().url()}`);
      return route.abort();
    });
    // Without Metro's sockets, a file saved during the run does not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await provideFixture(pageErrors);
  },
});
