import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import manifest from '../../catalog/manifest.json';
import { openTab, pickBackupFile, pressButton, seedUserData } from '../../dev/preview/previewActions';
import { openApp, test } from './fixtures';

const getFavoriteNames = (page) => page.getByTestId('favorite-list').getByTestId('source-name');

/** The list starts a drag on the press, and follows only small steps. */
async function dragUp(page, handle, distance) {
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(400);
  for (let offset = 8; offset <= distance; offset += 8) {
    await page.mouse.move(x + width / 2, y + height / 2 - offset);
    await page.waitForTimeout(20);
  }
  await page.mouse.up();
}

test('a dragged favorite stays on top after a reload', async ({ page, server }) => {
  await seedUserData(page, { favoriteIds: ['hurriyet', 'sabah', 'ntv'] });
  await openApp(page, server);
  await openTab(page, 'Gazeteler');

  await dragUp(page, page.getByRole('button', { name: 'NTV: sırayı değiştir' }), 128);
  await expect(getFavoriteNames(page).first()).toHaveText('NTV');
  await page.reload();
  await openTab(page, 'Gazeteler');

  await expect(getFavoriteNames(page)).toHaveText(['NTV', 'Hürriyet', 'Sabah']);
});

test('a long list of favorites shows every row', async ({ page, server }) => {
  const favoriteIds = manifest.sources.slice(0, 40).map(({ id }) => id);
  await seedUserData(page, { favoriteIds });
  await openApp(page, server);

  await openTab(page, 'Gazeteler');

  await expect(getFavoriteNames(page)).toHaveCount(40);
});

test('a backup file restores the setup on a new install', async ({ page, server }) => {
  await openApp(page, server);
  await openTab(page, 'Gazeteler');
  await pressButton(page, 'Gazete ekle');
  await page.getByRole('textbox', { name: 'Gazete adı' }).fill('Yerel Haber');
  await page.getByRole('textbox', { name: 'Web adresi' }).fill('yerelhaber.example');
  await pressButton(page, /^Kaydet$/);
  for (const name of ['Sabah', 'Yerel Haber', 'Hürriyet']) await pressButton(page, `${name}: favorilere ekle`);
  await openTab(page, 'Ayarlar');
  await page.getByRole('radio', { name: 'Koyu' }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Yedekle/);
  const backupText = await readFile(await (await download).path(), 'utf8');

  await page.evaluate(() => localStorage.clear());
  await openApp(page, server);
  await openTab(page, 'Ayarlar');
  await pickBackupFile(page, backupText);
  await pressButton(page, 'Mevcut ayarların yerine koy');

  await expect(page.getByTestId('theme-root')).toHaveCSS('background-color', 'rgb(9, 9, 11)');
  await openTab(page, 'Gazeteler');
  await expect(getFavoriteNames(page)).toHaveText(['Sabah', 'Yerel Haber', 'Hürriyet']);
});
