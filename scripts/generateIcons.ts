import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { runMain } from './runMain';

const ICON_SIDE = 1024;
const BACKGROUND_PATTERN = /<rect width="1024" height="1024"[^>]*\/>/;
/** Keeps the artwork inside the adaptive icon's safe zone, the central 61% of its width. */
const SAFE_ZONE_TRANSFORM = 'translate(512 512) scale(0.64) translate(-540 -500)';

function wrapSvg(content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="1024" height="1024">${content}</svg>`,
  );
}

async function writePng(fileName: string, content: string, side = ICON_SIDE): Promise<void> {
  const image = sharp(wrapSvg(content)).resize(side);
  // The App Store rejects an icon with an alpha channel.
  await (fileName === 'icon.png' ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(`assets/${fileName}`);
}

runMain(async () => {
  const content = (await readFile('assets/icon.svg', 'utf8')).replace(/<\/?svg[^>]*>/g, '');
  const backgroundRect = BACKGROUND_PATTERN.exec(content)?.[0];
  if (!backgroundRect) throw new Error('assets/icon.svg has no 1024 × 1024 background rect');
  const [definitions = '', artwork = ''] = content.split(backgroundRect);
  const roundedIcon = content.replace(backgroundRect, backgroundRect.replace('<rect', '<rect rx="230"'));
  // In a mask, white is opaque: the speech bubble and the dot stay, and everything else is cut out.
  const silhouette = artwork.replace(/fill="(?!#fff|#F0443E)[^"]+"/g, 'fill="#000"').replace('#F0443E', '#fff');

  await writePng('icon.png', content);
  await writePng('splash-icon.png', roundedIcon, 512);
  await writePng('widget-icon.png', roundedIcon, 144);
  await writePng('adaptive-icon-background.png', definitions + backgroundRect);
  await writePng('adaptive-icon-foreground.png', `<g transform="${SAFE_ZONE_TRANSFORM}">${artwork}</g>`);
  await writePng(
    'adaptive-icon-monochrome.png',
    `<mask id="m"><g transform="${SAFE_ZONE_TRANSFORM}">${silhouette}</g></mask><rect width="1024" height="1024" mask="url(#m)"/>`,
  );
});
