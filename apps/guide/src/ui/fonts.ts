import { Besley_700Bold } from '@expo-google-fonts/besley/700Bold';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_400Regular_Italic } from '@expo-google-fonts/public-sans/400Regular_Italic';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const IS_WEB = Platform.OS === 'web';

const FONT_SOURCES = {
  Besley: { uri: Besley_700Bold, display: FontDisplay.SWAP },
  PublicSans: { uri: PublicSans_400Regular, display: FontDisplay.SWAP },
  PublicSansItalic: { uri: PublicSans_400Regular_Italic, display: FontDisplay.SWAP },
  PublicSansSemiBold: { uri: PublicSans_600SemiBold, display: FontDisplay.SWAP },
};

export const FONT_FAMILIES = {
  title: IS_WEB ? 'Besley, Georgia, serif' : 'Besley',
  text: IS_WEB ? 'PublicSans, sans-serif' : 'PublicSans',
  italic: IS_WEB ? 'PublicSansItalic, sans-serif' : 'PublicSansItalic',
  bold: IS_WEB ? 'PublicSansSemiBold, sans-serif' : 'PublicSansSemiBold',
};

/** Loads the fonts. Returns true once text can render: at once in a browser, which swaps them in later. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return IS_WEB || isLoaded || error !== null;
}
