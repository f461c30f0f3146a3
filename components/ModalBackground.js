import { StyleSheet, View } from 'react-native';

/** Hides `children` from screen readers while an overlay covers them. Android has no `aria-modal`. */
export function ModalBackground({ isCovered, children }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
