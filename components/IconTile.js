import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = 40, isRound = false, style }) {
  const { tones } = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].soft },
        style,
      ]}
    >
      <Icon name={icon} size={Math.max(18, Math.round(size * 0.48))} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
