import { Pressable, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { FONTS } from '../../src/config/theme';
import type { AdConsent, AdService } from '../../src/types/services';

/** Shows a full-screen sample ad through SampleAd, or reports a failure when `isFailing` is set. */
export class FakeAdService implements AdService {
  readonly screen = createStore<{ shownAd: AdConsent | null }>(() => ({ shownAd: null }));

  constructor(private readonly options: { isFailing: boolean }) {}

  async load(): Promise<boolean> {
    return true;
  }

  async show(consent: AdConsent): Promise<boolean> {
    if (this.options.isFailing) return false;
    this.screen.setState({ shownAd: consent });
    return true;
  }
}

export function SampleAd({ ads }: { ads: FakeAdService }) {
  const { shownAd } = useStore(ads.screen);
  if (!shownAd) return null;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Örnek reklam"
      className="absolute inset-0 items-center justify-center gap-3 bg-[#0B2E57] p-8"
    >
      <Text className="text-4xl text-white" style={{ fontFamily: FONTS.black }}>
        Örnek reklam
      </Text>
      <Text className="text-base text-white" style={{ fontFamily: FONTS.regular }}>
        {shownAd.isPersonalized ? 'Kişiye özel' : 'Kişiye özel değil'}
      </Text>
      <Pressable
        role="button"
        onPress={() => ads.screen.setState({ shownAd: null })}
        className="mt-6 rounded-full bg-white px-7 py-3.5 active:opacity-70"
      >
        <Text className="text-base text-[#0B2E57]" style={{ fontFamily: FONTS.bold }}>
          Reklamı kapat
        </Text>
      </Pressable>
    </View>
  );
}
