// Subpath imports keep the other font weights out of the bundle.
import Ionicons from '@expo/vector-icons/Ionicons'
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold'
import { useFonts } from 'expo-font'
import { FONT_FAMILY } from './typography'

export const TEXT_FONTS = {
  [FONT_FAMILY.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILY.medium]: IBMPlexSans_500Medium,
  [FONT_FAMILY.bold]: IBMPlexSans_700Bold,
}

/** Returns true once loading has settled. After a load error, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...TEXT_FONTS, ...Ionicons.font })
  return isLoaded || error !== null
}
