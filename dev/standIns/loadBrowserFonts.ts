import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_900Black } from '@expo-google-fonts/dm-sans/900Black';
import { loadAsync } from 'expo-font';

/** A phone build has the fonts embedded, so they are ready before any JavaScript runs. */
export function loadBrowserFonts(): Promise<void> {
  return loadAsync({ DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, DMSans_900Black });
}
