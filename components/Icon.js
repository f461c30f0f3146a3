import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../hooks/theme';

/** A decorative Ionicon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary', color, style }) {
  const { textColors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={color ?? textColors[tone]} style={style} aria-hidden />
  );
}
