import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { ServicesContext, type Services } from '../features/services';
import { LanguageContext, type LanguageSelection } from '../i18n/language-context';
import { PALETTES } from '../ui/palettes';
import { combineTextScales, ThemeContext } from '../ui/theme';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { language, highContrast, reduceMotion, textScale } = useStore(services.settings.state);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();

  const theme = useMemo(
    () => ({
      colors: PALETTES[highContrast ? 'highContrast' : 'standard'][colorScheme],
      textScale: combineTextScales(fontScale, textScale),
      reduceMotion,
    }),
    [colorScheme, fontScale, highContrast, reduceMotion, textScale],
  );
  const languageSelection = useMemo<LanguageSelection>(
    () => ({
      language,
      setLanguage: (chosen) => void services.settings.updateSettings({ language: chosen }),
    }),
    [language, services],
  );

  return (
    <ServicesContext value={services}>
      <LanguageContext value={languageSelection}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </LanguageContext>
    </ServicesContext>
  );
}
