import { expect } from '@playwright/test';
import { getFirstHeadlineTitle, openTab, pressButton, seedUserData } from '../../dev/preview/previewActions';
import { getArticleHeading, openApp, test } from './fixtures';

test('a tap opens the article of the headline', async ({ page, server }) => {
  await openApp(page, server);
  const headline = await getFirstHeadlineTitle(page);
  const title = await headline.innerText();

  await headline.tap();

  await expect(getArticleHeading(page)).toHaveText(title);
});

test('a new-window link opens in the same view, from which "back" returns', async ({ page, server }) => {
  await openApp(page, server);
  await (await getFirstHeadlineTitle(page)).tap();
  const title = await getArticleHeading(page).innerText();

  await page.frameLocator('iframe').getByRole('link').first().click();
  await expect(getArticleHeading(page)).not.toHaveText(title);
  await pressButton(page, 'Önceki sayfa');

  await expect(getArticleHeading(page)).toHaveText(title);
});

test('photos load only for rows near the screen', async ({ page, server }) => {
  await openApp(page, server);

  await expect(page.locator('img[src*="foto"]').first()).toHaveJSProperty('naturalWidth', 960);
  expect(await page.locator('img[src*="foto"]').count()).toBeLessThan(25);
});

test('the feed keeps its scroll position behind an article', async ({ page, server }) => {
  await openApp(page, server);
  await page.getByTestId('feed-list').hover();
  await page.mouse.wheel(0, 900);
  const headline = page.getByText('Kapadokya’da balon turlarına rekor ilgi');
  await headline.tap();

  await pressButton(page, /^Kapat$/);

  await expect(headline).toBeInViewport();
  expect(await page.getByTestId('headline').count()).toBeLessThan(25);
});

test('a press on the active tab scrolls the feed to its top', async ({ page, server }) => {
  await openApp(page, server);
  const feedList = page.getByTestId('feed-list');
  await feedList.hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByText('Kapadokya’da balon turlarına rekor ilgi')).toBeInViewport();

  await openTab(page, 'Son Dakika');

  await expect(feedList).toHaveJSProperty('scrollTop', 0);
});

test('a touch pull brings a new headline', async ({ page, server }) => {
  await openApp(page, server);
  server.publishHeadline('hurriyet', 'Yeni gelen başlık');
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 250 }] });
  for (const y of [290, 350, 420])
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByText('Yeni gelen başlık')).toBeVisible();
});

test('the sample ad follows the fifth article', async ({ page, server }) => {
  await seedUserData(page, { settings: { articlesOpenedSinceAd: 4 } });
  await openApp(page, server);
  await (await getFirstHeadlineTitle(page)).tap();

  await pressButton(page, /^Kapat$/);

  await expect(page.getByRole('dialog', { name: 'Örnek reklam' })).toBeVisible();
});
