import { launchChromium, startPreviewServer } from '../dev/preview/launchPreview';
import { ANDROID_WIDGET_NAMES } from '../src/config/nativeIdentifiers';
import { runMain } from './runMain';

runMain(async () => {
  const server = await startPreviewServer();
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 2400, height: 820 }, deviceScaleFactor: 2 });
  await page.goto(`${server.origin}/?widgets`);
  await page.waitForFunction(
    () => document.images.length > 0 && [...document.images].every(({ naturalWidth }) => naturalWidth > 0),
  );
  await page.screenshot({ path: 'build/screenshots/widgets.png', scale: 'css' });

  await page.addStyleTag({ content: '#gallery { background: none !important }' });
  for (const widgetName of ANDROID_WIDGET_NAMES) {
    await page
      .locator(`#${widgetName}-current-light`)
      .screenshot({ path: `assets/widget-previews/${widgetName}.png`, omitBackground: true });
  }
  await browser.close();
  await server.close();
});
