import { use } from 'react';

import { SurfaceContext, ThemeContext } from '../contexts/ThemeContext';

export function useTheme() {
  return use(ThemeContext);
}

/** Returns the background that sets a control apart from the surface that contains it. */
export function useControlBackground() {
  const { colors } = useTheme();
  return use(SurfaceContext) === 'card' ? colors.inset : colors.card;
}

/** Returns the style of each kind of time in a chart. Pending time is hollow: it is not counted. */
export function useTimeFills() {
  const { colors } = useTheme();
  return {
    regular: { backgroundColor: colors.accent },
    overtime: { backgroundColor: colors.overtime },
    pending: {
      backgroundColor: colors.warningSoft,
      borderColor: colors.warningText,
      borderWidth: 1,
    },
  };
}
