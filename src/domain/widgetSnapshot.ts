import type { Headline } from '../types/feed';
import type { WidgetSnapshot } from '../types/widget';
import { hashToId } from '../utils/hash';

export function getThumbnailFileName(imageUrl: string): string {
  return `${hashToId(imageUrl)}.jpg`;
}

/** `headlines` is the start of the feed. A photo without a saved thumbnail is drawn as a placeholder. */
export function buildWidgetSnapshot(
  headlines: readonly Headline[],
  savedFileNames: readonly string[],
  now: number,
): WidgetSnapshot {
  const items = headlines.map(({ id, title, sourceName, imageUrl, publishedAt }) => {
    const fileName = imageUrl && getThumbnailFileName(imageUrl);
    const thumbnailFileName = fileName && savedFileNames.includes(fileName) ? fileName : null;
    return { id, title, sourceName, imageUrl, thumbnailFileName, publishedAt: new Date(publishedAt).getTime() };
  });
  return { items, writtenAt: now };
}
