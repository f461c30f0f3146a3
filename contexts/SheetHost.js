import { createContext, useCallback, useState } from 'react';
import { Portal } from 'react-native-paper';

import { ModalBackground } from '../components/ModalBackground';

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
        <ModalBackground isCovered={openSheetCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </RegisterSheetContext>
  );
}
