import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import { parseCatalogManifest } from '../src/api/fetchCatalogManifest';
import { fetchFeed } from '../src/api/fetchFeed';
import { DAY_MS, MAX_CONCURRENT_REQUESTS } from '../src/config/limits';
import { getErrorMessage } from '../src/utils/errors';
import { decodeText } from '../src/utils/json';
import { runMain } from './runMain';

const MAX_NEWEST_ITEM_AGE_MS = 7 * DAY_MS;

interface FeedReport {
  status: 'ok' | 'no feed' | 'undated' | 'stale' | 'dead';
  itemCount?: number;
  newestDate?: string;
  photoShare?: string;
  cause?: string;
}

async function checkFeed(rssUrl: string | null, utcOffsetMinutes?: number): Promise<FeedReport> {
  if (rssUrl === null) return { status: 'no feed' };
  try {
    const response = await fetchFeed(fetch, { rssUrl, utcOffsetMinutes });
    const items = response.isModified ? response.items : [];
    if (items.length === 0) return { status: 'dead', itemCount: 0, cause: 'The feed has no items' };

    const photoCount = items.filter(({ imageUrl }) => imageUrl !== null).length;
    const counts = { itemCount: items.length, photoShare: `${Math.round((100 * photoCount) / items.length)}%` };
    const newestDate = items
      .flatMap(({ publishedAt }) => publishedAt ?? [])
      .sort()
      .at(-1);
    if (newestDate === undefined) return { status: 'undated', ...counts };
    const isStale = Date.now() - new Date(newestDate).getTime() > MAX_NEWEST_ITEM_AGE_MS;
    return { status: isStale ? 'stale' : 'ok', ...counts, newestDate };
  } catch (error) {
    return { status: 'dead', cause: getErrorMessage(error) };
  }
}

runMain(async () => {
  const { sources } = parseCatalogManifest(decodeText(await readFile(process.argv[2] ?? 'catalog/manifest.json')));
  let completedCount = 0;
  const reports = await pLimit(MAX_CONCURRENT_REQUESTS).map(sources, async ({ id, rssUrl, utcOffsetMinutes }) => {
    const report = await checkFeed(rssUrl, utcOffsetMinutes);
    completedCount += 1;
    console.error(`[${completedCount}/${sources.length}] ${id}: ${report.status}`);
    return [id, report] as const;
  });

  console.table(Object.fromEntries(reports));
  const failedCount = reports.filter(([, { status }]) => status === 'dead' || status === 'stale').length;
  console.log(`${failedCount} of ${sources.length} sources are dead or stale`);
  process.exitCode = failedCount === 0 ? 0 : 1;
});
