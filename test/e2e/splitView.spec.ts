import { expect } from '@playwright/test';
import { getFirstHeadlineTitle, openTab } from '../../dev/preview/previewActions';
import { getArticleHeading, openApp, test } from './fixtures';

const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };

for (const [orientation, viewport] of Object.entries({ portrait: PORTRAIT, landscape: LANDSCAPE })) {
  test(`the article opens to the right of its marked row in ${orientation}`, async ({ page, server }) => {
    await page.setViewportSize(viewport);
    await openApp(page, server);
    await expect(page.getByText('Bir haber seçin')).toBeVisible();

    await (await getFirstHeadlineTitle(page)).tap();

    const row = page.getByTestId('selected-headline');
    await expect(row).toContainText(await getArticleHeading(page).innerText());
    const rowBox = await row.boundingBox();
    expect((await page.getByTestId('article-pane').boundingBox()).x).toBeGreaterThan(rowBox.x + rowBox.width);
  });
}

test('rotating and narrowing the window keep the open article', async ({ page, server }) => {
  await page.setViewportSize(LANDSCAPE);
  await openApp(page, server);
  await (await getFirstHeadlineTitle(page)).tap();
  const title = await getArticleHeading(page).innerText();

  for (const viewport of [PORTRAIT, { width: 400, height: 1180 }, LANDSCAPE]) {
    await page.setViewportSize(viewport);
    await expect(page.getByTestId('article-pane')).toHaveCount(viewport.width < 768 ? 0 : 1);
    await expect(page.locator('iframe')).toHaveCount(1);
    await expect(getArticleHeading(page)).toHaveText(title);
  }
});

test("a story's coverage opens its articles in the right pane", async ({ page, server }) => {
  await page.setViewportSize(LANDSCAPE);
  await openApp(page, server);
  await openTab(page, 'Öne Çıkanlar');
  await page.getByTestId('story').first().tap();

  await page.getByText('İlk yazan').tap();

  await expect(page.getByTestId('coverage-list').getByTestId('selected-headline')).toContainText(
    await getArticleHeading(page).innerText(),
  );
});
