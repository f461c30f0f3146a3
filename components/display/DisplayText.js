import { Text } from '..';
import { useDisplayLayout } from './useDisplayLayout';

/** Text of `size` points at layout scale 1. The system's text size would push the code off screen. */
export function DisplayText({ size, ...props }) {
  const { isLandscape, scale } = useDisplayLayout();
  const fontSize = Math.round(size * scale);
  return (
    <Text
      allowFontScaling={false}
      align={isLandscape ? undefined : 'center'}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.15 + 4) }}
      {...props}
    />
  );
}
