import type { Locator, Page } from '@playwright/test';

const STORAGE_KEY_PREFIX = 'dev-sample/';
const REFRESH_TIMEOUT_MS = 300_000;

/** Screens below the top of the stack stay in the document, so locators are limited to visible elements. */
export function getVisible(locator: Locator): Locator {
  return locator.filter({ visible: true });
}

/** FlashList recycles rows, so document order is not screen order. */
export async function getTopmost(locator: Locator): Promise<Locator> {
  await locator.first().waitFor();
  const tops = await locator.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().top));
  return locator.nth(tops.indexOf(Math.min(...tops)));
}

export function getFirstHeadlineTitle(page: Page): Promise<Locator> {
  return getTopmost(page.getByTestId('feed-list').getByTestId('headline-title'));
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page): Promise<void> {
  await pressButton(page, /^(Geri|Kapat)$/);
}

export async function waitForRefresh(page: Page): Promise<void> {
  await getVisible(page.getByText(/önce güncellendi/))
    .first()
    .waitFor({ timeout: REFRESH_TIMEOUT_MS });
}

/** Presses the active tab, which refreshes a feed that is at its top. */
export async function startRefresh(page: Page): Promise<void> {
  await openTab(page, 'Son Dakika');
  await page.getByText('Gazeteler taranıyor').waitFor();
}

export async function refreshFeed(page: Page): Promise<void> {
  await startRefresh(page);
  await waitForRefresh(page);
}

export async function openSourceDetail(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Gazete ara' }).fill(name);
  await getVisible(page.getByTestId('source-name')).getByText(name, { exact: true }).first().click();
}

export async function pickBackupFile(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Yedekten geri yükle');
  await (
    await fileChooser
  ).setFiles({ name: 'yedek.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Stores user data for the next load of the preview. Missing fields get their defaults. */
export async function seedUserData(page: Page, data: object): Promise<void> {
  await page.addInitScript(
    ({ key, text }) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
    },
    { key: `${STORAGE_KEY_PREFIX}user-data`, text: JSON.stringify({ version: 1, data }) },
  );
}

/** Edits a stored record's JSON text, for the next load of the preview. */
export async function updateStoredRecord(page: Page, name: string, editText: (text: string) => string): Promise<void> {
  const key = STORAGE_KEY_PREFIX + name;
  const text = editText(await page.evaluate((storageKey) => localStorage.getItem(storageKey) ?? '', key));
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.text), { key, text });
}
