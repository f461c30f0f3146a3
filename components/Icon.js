import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../hooks/theme';

/** A decorative Ionicon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary', color, style }) {
  const { textColors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={color ?? textColors[tone]} style={style} aria-hidden />
  );
}

/** An Icon in a line of text, which grows with that text. */
export function InlineIcon({ size = 20, ...props }) {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.min(fontScale, MAX_FONT_SCALE.inlineIcon)} {...props} />;
}
