import Ionicons from '@expo/vector-icons/Ionicons';
import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_400Regular_Italic } from '@expo-google-fonts/tinos/400Regular_Italic';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import { Tinos_700Bold_Italic } from '@expo-google-fonts/tinos/700Bold_Italic';
import { useFonts } from 'expo-font';

import { serifFontFamilies } from '@/constants/tokens';

/** Loads the bundled fonts and returns whether loading has ended. System fonts cover a failure. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [serifFontFamilies.regular]: Tinos_400Regular,
    [serifFontFamilies.italic]: Tinos_400Regular_Italic,
    [serifFontFamilies.bold]: Tinos_700Bold,
    [serifFontFamilies.boldItalic]: Tinos_700Bold_Italic,
  });
  return isLoaded || error !== null;
}
