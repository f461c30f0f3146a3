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
