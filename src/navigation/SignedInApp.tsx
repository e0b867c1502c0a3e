import type { PropsWithChildren } from 'react';
import { LockGate } from '@/components/app/LockGate';
import { RootedWarning } from '@/components/app/RootedWarning';
import { PaymentRecoveryDialog } from '@/components/payments/PaymentRecoveryDialog';
import { UiProvider } from '@/components/ui';
import { useAccountRefresh } from '@/hooks/session/useAccountRefresh';
import { useActivityTracking } from '@/hooks/session/useActivityTracking';
import { useLanguageUpload } from '@/hooks/session/useLanguageUpload';
import { useDevice } from '@/hooks/useDevice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { FEATURE_GROUPS } from './featureGroups';
import { MainNavigator } from './MainNavigator';

function FeatureProviders({ children }: PropsWithChildren) {
  return FEATURE_GROUPS.reduceRight(
    (content, { Provider }) => (Provider ? <Provider>{content}</Provider> : content),
    children
  );
}

export function SignedInApp() {
  const isOnline = useIsOnline();
  const { Host: DatePickerHost } = useDevice().datePicker;
  useAccountRefresh();
  useActivityTracking();
  useLanguageUpload();

  return (
    <FeatureProviders>
      <LockGate>
        <UiProvider isOffline={!isOnline}>
          <MainNavigator />
          <RootedWarning />
          <PaymentRecoveryDialog />
          {DatePickerHost && <DatePickerHost />}
        </UiProvider>
      </LockGate>
    </FeatureProviders>
  );
}
