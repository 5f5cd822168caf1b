import { test as baseTest, expect } from '@playwright/test';
import { startPreviewServer } from '../../dev/preview/launchPreview';
import { waitForRefresh } from '../../dev/preview/previewActions';

/** Chromium reports each refused or failed request, which the mock server causes on purpose. */
const NETWORK_MESSAGE_PATTERN = /^Failed to load resource/;

/** Each test gets its own mock server, and fails on any console problem or any request to another host. */
export const test = baseTest.extend({
  server: async ({ page }, runTest) => {
    const server = await startPreviewServer();
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !NETWORK_MESSAGE_PATTERN.test(message.text()))
        problems.push(message.text());
    });
    await page.context().route(
      (url) => url.protocol.startsWith('http') && url.origin !== server.origin,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(server);

    await page.close();
    await server.close();
    expect(problems).toEqual([]);
  },
});

export async function openApp(page, server) {
  await page.goto(server.origin);
  await waitForRefresh(page);
}

export const getArticleHeading = (page) => page.frameLocator('iframe').getByRole('heading', { level: 1 });
