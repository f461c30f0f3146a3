import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { Icon } from '../components/Icon';
import { THEMES } from '../constants/themes';
import { FONT_FAMILY } from '../constants/typography';
import { usePreferences, useRuntime } from '../hooks/runtime';
import { ThemeContext } from './ThemeContext';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function createPaperTheme({ isDark, colors }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.screen,
      surface: colors.card,
      onSurface: colors.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.screen,
      inversePrimary: THEMES[isDark ? 'light' : 'dark'].colors.accentText,
      error: colors.errorText,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

function createNavigationTheme({ isDark, colors }) {
  const base = isDark ? DarkTheme : DefaultTheme;
  const { accent, screen, card, text, border } = colors;
  return {
    ...base,
    colors: { ...base.colors, primary: accent, background: screen, card, text, border },
  };
}

export function ThemeProvider({ children }) {
  const { appearance } = useRuntime().adapters;
  const preference = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    appearance.apply({ preference, backgroundColor: theme.colors.screen });
  }, [appearance, preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
