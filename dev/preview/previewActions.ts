import type { Locator, Page } from '@playwright/test';

/** Screens below the top of the stack stay in the document, so locators are limited to visible elements. */
export function getVisible(locator: Locator): Locator {
  return locator.filter({ visible: true });
}

export function getHeadlines(page: Page): Locator {
  return getVisible(page.getByTestId('headline'));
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
  await getVisible(page.getByText(/güncellendi/))
    .first()
    .waitFor({ timeout: 60_000 });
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
    (text) => {
      const key = 'dev-sample/user-data';
      if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
    },
    JSON.stringify({ version: 1, data }),
  );
}
