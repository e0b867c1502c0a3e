import { createContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

export const IsConcealedContext = createContext(false);

interface ConcealableProps {
  isConcealed: boolean;
  children: ReactNode;
}

/** Removes `children` from view, touch, keyboard focus and screen readers, but keeps their state. */
export function Concealable({ isConcealed, children }: ConcealableProps) {
  return (
    <View
      aria-hidden={isConcealed}
      collapsable={false}
      style={isConcealed ? styles.concealed : styles.visible}
    >
      <IsConcealedContext value={isConcealed}>{children}</IsConcealedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  concealed: Platform.select<ViewStyle>({
    // iOS destroys the views under `display: none`, and a native stack then pops its top screen.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
