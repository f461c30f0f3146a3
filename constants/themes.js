import { COLORS } from './colors';

function createTheme(scheme) {
  const colors = COLORS[scheme];
  return {
    scheme,
    isDark: scheme === 'dark',
    colors,
    tones: {
      neutral: { text: colors.textSecondary, soft: colors.inset },
      accent: { text: colors.accentText, soft: colors.accentSoft },
      success: { text: colors.successText, soft: colors.successSoft },
      warning: { text: colors.warningText, soft: colors.warningSoft },
      error: { text: colors.errorText, soft: colors.errorSoft },
    },
    textColors: {
      primary: colors.text,
      secondary: colors.textSecondary,
      neutral: colors.textSecondary,
      accent: colors.accentText,
      success: colors.successText,
      warning: colors.warningText,
      error: colors.errorText,
      onAccent: colors.onAccent,
      inverse: colors.screen,
    },
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
