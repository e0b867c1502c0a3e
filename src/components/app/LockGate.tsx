import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { UiProvider } from '@/components/ui';
import { useIsLocked } from '@/hooks/useIsLocked';
import { UnlockScreen } from '@/screens/auth/UnlockScreen';

/**
 * While locked, `children` stay mounted so that a half-filled form survives. `display: none`
 * removes them from view, touch, keyboard focus and screen readers alike.
 */
export function LockGate({ children }: PropsWithChildren) {
  const isLocked = useIsLocked();

  return (
    <>
      <View collapsable={false} style={isLocked ? styles.hidden : styles.visible}>
        {children}
      </View>
      {isLocked && (
        <UiProvider>
          <UnlockScreen />
        </UiProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
