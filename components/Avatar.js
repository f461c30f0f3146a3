import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/theme';
import { Text } from './Text';

function getInitials(name, language) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCodePoint]) => firstCodePoint);
  return [initials[0], initials.length > 1 ? initials.at(-1) : '']
    .join('')
    .toLocaleUpperCase(language);
}

export function Avatar({ name, size = 40, tone = 'accent' }) {
  const { i18n } = useTranslation();
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].soft },
      ]}
    >
      <Text
        variant="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name, i18n.language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
