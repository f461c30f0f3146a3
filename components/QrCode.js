import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { QR_COLORS } from '../constants/colors';
import { RADIUS } from '../constants/layout';

// ISO/IEC 18004 requires a 4-module quiet zone: 4 of 37 modules for a version 3 code, fewer above.
const QUIET_ZONE_RATIO = 4 / 37;

/** Black on white in both themes. `size` includes the quiet zone. */
export function QrCode({ value, size, label, testID }) {
  const padding = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={label}
      testID={testID}
      style={[styles.frame, { width: size, height: size, padding }]}
    >
      <QrCodeSvg
        value={value}
        size={size - 2 * padding}
        color={QR_COLORS.module}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: QR_COLORS.background, borderRadius: RADIUS.card },
});
