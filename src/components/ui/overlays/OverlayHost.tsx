import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Registers an open overlay and returns the function that unregisters it. */
export const RegisterOverlayContext = createContext<(() => () => void) | null>(null);

interface OverlayHostProps {
  children: ReactNode;
}

/** Renders sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: OverlayHostProps) {
  const [openOverlayCount, setOpenOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOpenOverlayCount((count) => count + 1);
    return () => setOpenOverlayCount((count) => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <Portal.Host>
        <View aria-hidden={openOverlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
