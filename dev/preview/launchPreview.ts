import path from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';
import { type MockServerOptions, startMockServer } from '../mockServer/startMockServer';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'tr-TR',
  timezoneId: 'Europe/Istanbul',
};

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((command) => which.sync(command, { nothrow: true }))
    .find((commandPath) => commandPath !== null);
  const chromiumPath = process.env.CHROMIUM_PATH ?? executablePath;
  if (!chromiumPath)
    throw new Error('No chromium, chromium-browser or google-chrome on PATH, and CHROMIUM_PATH is unset');
  return { executablePath: chromiumPath };
}

/** Serves the output of `npm run preview:build` from a new mock server. */
export function startPreviewServer(options: MockServerOptions = {}) {
  return startMockServer({ ...options, previewDirectory: path.join(__dirname, '..', 'dist') });
}

export function launchChromium() {
  return chromium.launch(getChromiumLaunchOptions());
}
