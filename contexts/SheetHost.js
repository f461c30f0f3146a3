import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** A function that counts one open sheet and returns the function that uncounts it. */
export const RegisterSheetContext = createContext(null);

/** Renders sheets over `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <Portal.Host>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
