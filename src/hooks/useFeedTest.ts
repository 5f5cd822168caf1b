import { useRef, useState } from 'react';
import { discoverFeedUrl } from '../api/discoverFeedUrl';
import { fetchFeed } from '../api/fetchFeed';
import { getRequestFailure } from '../api/RequestError';
import { describeFailure, FEED_TEST_MESSAGES } from '../config/strings/messages';
import type { FetchFunction } from '../types/http';
import { useServices } from './useAppContext';
import { useIsOnline } from './useDevice';

export type FeedTestResult = { status: 'running' } | { status: 'succeeded' | 'failed'; message: string };

type FeedTestTarget = { rssUrl: string } | { homepageUrl: string };

async function testFeed(
  fetch: FetchFunction,
  target: FeedTestTarget,
  onDiscover: (rssUrl: string) => void,
): Promise<FeedTestResult> {
  const rssUrl = 'rssUrl' in target ? target.rssUrl : await discoverFeedUrl(fetch, target.homepageUrl);
  if (rssUrl === null) return { status: 'failed', message: FEED_TEST_MESSAGES.notAnnounced };
  if ('homepageUrl' in target) onDiscover(rssUrl);

  const response = await fetchFeed(fetch, { rssUrl });
  const itemCount = response.isModified ? response.items.length : 0;
  return { status: 'succeeded', message: FEED_TEST_MESSAGES.getItemCountMessage(itemCount) };
}

/** "Akışı dene". The result of a test that was cleared or restarted is dropped. */
export function useFeedTest(onDiscover: (rssUrl: string) => void) {
  const { fetch } = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<FeedTestResult | null>(null);
  const currentTarget = useRef<FeedTestTarget | null>(null);

  async function startTest(target: FeedTestTarget): Promise<void> {
    const isCurrent = () => currentTarget.current === target;
    currentTarget.current = target;
    setResult({ status: 'running' });
    const testResult = await testFeed(fetch, target, (rssUrl) => isCurrent() && onDiscover(rssUrl)).catch(
      (error: unknown): FeedTestResult => ({
        status: 'failed',
        message: isOnline ? describeFailure(getRequestFailure(error)) : FEED_TEST_MESSAGES.offline,
      }),
    );
    if (isCurrent()) setResult(testResult);
  }

  function clearTest(): void {
    currentTarget.current = null;
    setResult(null);
  }

  return { result, startTest, clearTest };
}
