import { Text as NativeText, StyleSheet } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../hooks/theme';

export function Text({ variant = 'body', tone = 'primary', align, isTabular, style, ...props }) {
  const { textColors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? MAX_FONT_SCALE.default}
      style={[
        TEXT_STYLES[variant],
        styles.text,
        { color: textColors[tone], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows instead of wrapping.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
