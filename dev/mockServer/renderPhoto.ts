import path from 'node:path';
import sharp from 'sharp';
import { hashToInteger } from '../../src/utils/hash';
import topics from './topics.json';

const PHOTO_PATH_PATTERN = /\/foto\/(960x540|150x84)\/([a-z]+)-([0-3])\.jpg$/;
const photosByKey = new Map<string, Promise<Buffer>>();

/** `variant` 0 to 3 combines mirroring and zooming. */
async function createJpeg(imageName: string, size: string, variant: number): Promise<Buffer> {
  const [width = 0, height = 0] = size.split('x').map(Number);
  const zoom = variant >= 2 ? 1.2 : 1;
  const [zoomedWidth, zoomedHeight] = [Math.round(width * zoom), Math.round(height * zoom)];
  return sharp(path.join(__dirname, 'images', `${imageName}.svg`), { density: 110 })
    .resize(zoomedWidth, zoomedHeight)
    .extract({ left: (zoomedWidth - width) >> 1, top: (zoomedHeight - height) >> 1, width, height })
    .flop(variant % 2 === 1 && imageName !== 'market')
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Returns the sample photo that `url` names. Any other URL gets one chosen by its hash. */
export function renderPhoto(url: string): Promise<Buffer> {
  const [, size = '960x540', requestedName, variant = '0'] = PHOTO_PATH_PATTERN.exec(url) ?? [];
  const topic =
    topics.find(({ imageName }) => imageName === requestedName) ?? topics[hashToInteger(url) % topics.length];
  const imageName = topic?.imageName ?? 'ferry';
  const key = `${imageName} ${size} ${variant}`;
  const photo = photosByKey.get(key) ?? createJpeg(imageName, size, Number(variant));
  photosByKey.set(key, photo);
  return photo;
}
