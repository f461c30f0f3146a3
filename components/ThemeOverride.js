import { THEMES } from '../constants/themes';
import { ThemeContext } from '../contexts/ThemeContext';

/** Renders `children` in one colour `scheme`, whatever the user's theme is. */
export function ThemeOverride({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
