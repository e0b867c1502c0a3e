import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardChangesDialog } from '@/components/app/DiscardChangesDialog';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Render `discardDialog` in the screen,
 * and call `allowLeaving` before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // React Navigation does not offer a re-dispatched action to the same screen again.
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    // A covered screen cannot show its dialog, so it must not block the screen above it.
    if (isLeavingAllowedRef.current || !navigation.isFocused()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <DiscardChangesDialog
      visible={blockedAction !== null}
      onDiscard={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, allowLeaving };
}
