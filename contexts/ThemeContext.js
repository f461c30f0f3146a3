import { createContext } from 'react';

import { THEMES } from '../constants/themes';

export const ThemeContext = createContext(THEMES.light);

/** The colour token that a control is drawn on: 'screen', or 'card' inside a card or a sheet. */
export const SurfaceContext = createContext('screen');
