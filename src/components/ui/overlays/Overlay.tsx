import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, type ReactElement, use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { IsConcealedContext } from '../layout/Concealable';
import { useIsScreenFocused } from '../layout/useIsScreenFocused';
import { RegisterOverlayContext } from './OverlayHost';

export const OVERLAY_TRANSITION_MS = 220;

/** False while the overlay's content plays its exit transition. */
export const IsOverlayOpenContext = createContext(false);

interface OverlayProps {
  visible: boolean;
  children: ReactElement;
}

/**
 * Mounts `children` in the overlay host, with fresh state on each opening. After closing, the last
 * visible content stays for the exit transition, so the owner may clear its data immediately.
 */
export function Overlay({ visible, children }: OverlayProps) {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const registerOverlay = use(RegisterOverlayContext);
  const isConcealed = use(IsConcealedContext);
  const [content, setContent] = useState<ReactElement | null>(null);
  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  // Opening behind the lock would take Android's Back and the keyboard from the lock screen.
  const isOpen = useIsScreenFocused() && visible && (wasOpen || !isConcealed);

  if (isOpen && content !== children) setContent(children);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }

  // A layout effect runs before the portal mounts, so a field inside can still take focus.
  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return registerOverlay?.();
  }, [isOpen, registerOverlay]);

  useEffect(() => {
    if (isOpen || content === null) return;
    const timer = setTimeout(() => setContent(null), OVERLAY_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, content]);

  if (content === null) return null;
  return (
    <Portal>
      {/* A portal does not carry the screen's contexts. */}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <IsOverlayOpenContext value={isOpen}>
            <View key={openingCount} aria-hidden={!isOpen} collapsable={false} style={styles.layer}>
              {content}
              {/* Absorbs the second tap of a double tap during the exit transition. */}
              {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
            </View>
          </IsOverlayOpenContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: 'hidden' } });
