import { MIN_AD_INTERVAL_MS, MIN_ARTICLES_BETWEEN_ADS } from '../config/limits';
import type { Settings } from '../types/userData';
import { hasIntervalElapsed } from './refreshSchedule';

export type ArticleOrigin = 'app' | 'widget';

/** Decides whether an ad may follow an article. It is the only occasion for one, so none shows at launch. */
export function canShowInterstitial(
  { articlesOpenedSinceAd, lastInterstitialAt }: Pick<Settings, 'articlesOpenedSinceAd' | 'lastInterstitialAt'>,
  origin: ArticleOrigin,
  now: number,
): boolean {
  const lastShownAt = lastInterstitialAt === null ? null : new Date(lastInterstitialAt).getTime();
  return (
    origin === 'app' &&
    articlesOpenedSinceAd >= MIN_ARTICLES_BETWEEN_ADS &&
    hasIntervalElapsed(lastShownAt, MIN_AD_INTERVAL_MS, now)
  );
}
