import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Poppins_300Light } from '@expo-google-fonts/poppins/300Light';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';

import { fonts } from '@/theme';

/** True once they have loaded or failed to. The app works in the system's font as well. */
export function useBundledFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fonts.light]: Poppins_300Light,
    [fonts.regular]: Poppins_400Regular,
    [fonts.medium]: Poppins_500Medium,
    [fonts.semibold]: Poppins_600SemiBold,
    [fonts.bold]: Poppins_700Bold,
    ...MaterialIcons.font,
  });
  return areLoaded || error !== null;
}
