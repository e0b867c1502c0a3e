import type { PropsWithChildren } from 'react';
import { Concealable, UiProvider } from '@/components/ui';
import { useIsLocked } from '@/hooks/useIsLocked';
import { UnlockScreen } from '@/screens/auth/UnlockScreen';

/** While locked, `children` stay mounted so that a half-filled form survives. */
export function LockGate({ children }: PropsWithChildren) {
  const isLocked = useIsLocked();

  return (
    <>
      <Concealable isConcealed={isLocked}>{children}</Concealable>
      {isLocked && (
        <UiProvider>
          <UnlockScreen />
        </UiProvider>
      )}
    </>
  );
}
