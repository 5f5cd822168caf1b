import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_900Black } from '@expo-google-fonts/dm-sans/900Black';
import { loadAsync } from 'expo-font';

/** A phone build has the fonts embedded, so they are ready before any JavaScript runs. */
export async function loadBrowserFonts(): Promise<void> {
  await loadAsync({ DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, DMSans_900Black });
  // `loadAsync` declares the faces, but the browser downloads each only when text needs it.
  await Promise.all([...document.fonts].map((fontFace) => fontFace.load()));
}
