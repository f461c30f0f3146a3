import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { SurfaceContext } from '../contexts/ThemeContext';
import { useTheme } from '../hooks/theme';
import { Touchable } from './Touchable';

export function Card({ children, onPress, style, ...props }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...props}
    >
      <SurfaceContext value="card">{children}</SurfaceContext>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.xl, gap: SPACING.md },
});
