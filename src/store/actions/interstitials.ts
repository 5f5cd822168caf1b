import { type ArticleOrigin, canShowInterstitial } from '../../domain/adPolicy';
import type { AdConsent, AdService } from '../../types/services';
import type { AppState } from '../appState';
import { updateSettings } from './settingsActions';

/** Loads an ad while an article is open and shows it afterwards. Nothing waits for either step. */
export function createInterstitials(state: AppState, ads: AdService) {
  let loadedConsent: AdConsent | null = null;

  const getSettings = () => state.userData.getState().settings;
  const getConsent = (): AdConsent => ({ isPersonalized: getSettings().consent.personalizedAds });
  const isAdLoaded = () => loadedConsent?.isPersonalized === getConsent().isPersonalized;

  async function preloadAd(origin: ArticleOrigin): Promise<void> {
    if (isAdLoaded() || !canShowInterstitial(getSettings(), origin, Date.now())) return;
    const consent = getConsent();
    if (await ads.load(consent)) loadedConsent = consent;
  }

  /** Only an ad that was shown resets the counters. */
  async function showAdIfAllowed(origin: ArticleOrigin): Promise<void> {
    if (!isAdLoaded() || !canShowInterstitial(getSettings(), origin, Date.now())) return;
    loadedConsent = null;
    if (await ads.show(getConsent())) {
      updateSettings(state, { lastInterstitialAt: new Date().toISOString(), articlesOpenedSinceAd: 0 });
    }
  }

  return { preloadAd, showAdIfAllowed };
}
