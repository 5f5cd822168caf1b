import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import pLimit from 'p-limit';
import { launchChromium, PHONE_CONTEXT_OPTIONS, startPreviewServer } from '../dev/preview/launchPreview';
import { openTab, seedUserData } from '../dev/preview/previewActions';
import { getTourUserData, runScreenTour } from '../dev/preview/screenTour';
import { runMain } from './runMain';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Lets photos load and transitions end. */
const SETTLE_DURATION_MS = 600;
const CONCURRENT_PROFILE_COUNT = 2;

const DEVICES = [
  { deviceName: '320', width: 320, height: 640, textScale: 1 },
  { deviceName: '390', width: 390, height: 844, textScale: 1 },
  { deviceName: 'tablet', width: 1180, height: 820, textScale: 1 },
  { deviceName: 'large-text', width: 360, height: 760, textScale: 1.3 },
];
const PROFILES = DEVICES.flatMap((device) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    ...device,
    colorScheme,
    name: `${device.deviceName}-${colorScheme}`,
  })),
);

async function captureProfile(
  browser: Browser,
  { name, width, height, textScale, colorScheme }: (typeof PROFILES)[number],
) {
  const server = await startPreviewServer({ feedDirectory: process.env.DEV_FEED_DIRECTORY });
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    viewport: { width, height },
    colorScheme,
    deviceScaleFactor: 2,
  });

  async function visitState(stateName: string): Promise<void> {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${stateName}.png` });
  }

  await seedUserData(page, getTourUserData(textScale));
  await runScreenTour({ page, server, visitState });
  // The Newspapers tab normalizes its query while rendering, so this reaches the error boundary.
  await page.evaluate('String.prototype.normalize = undefined');
  await openTab(page, 'Gazeteler');
  await visitState('error-recovery');

  await page.close();
  await server.close();
  console.log(`${OUTPUT_DIRECTORY}/${name}`);
}

runMain(async () => {
  const { positionals: requestedNames } = parseArgs({ allowPositionals: true });
  const profiles = PROFILES.filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name));
  if (profiles.length === 0)
    throw new Error(`Unknown profile. Expected any of: ${PROFILES.map(({ name }) => name).join(', ')}`);
  const browser = await launchChromium();
  await pLimit(CONCURRENT_PROFILE_COUNT).map(profiles, (profile) => captureProfile(browser, profile));
  await browser.close();
});
