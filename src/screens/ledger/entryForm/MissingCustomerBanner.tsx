import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerPickerSheet } from '@/components/ledger/CustomerPickerSheet';
import { Banner } from '@/components/ui';
import { useLastKnownCustomer } from '@/hooks/ledger/useCustomerQueries';

interface MissingCustomerBannerProps {
  customerId: string;
  onReplace: (customerId: string) => void;
}

/** Lets a typed entry go to another customer after its own was deleted on another phone. */
export function MissingCustomerBanner({ customerId, onReplace }: MissingCustomerBannerProps) {
  const { t } = useTranslation();
  const { data: missingCustomer } = useLastKnownCustomer(customerId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <Banner
        tone="red"
        title={missingCustomer?.name}
        message={t('ledger.errors.unknown_customer')}
        action={{ label: t('ledger.picker.title'), onPress: () => setIsPickerVisible(true) }}
      />
      <CustomerPickerSheet
        visible={isPickerVisible}
        initialName={missingCustomer?.name}
        initialPhone={missingCustomer?.phone}
        onSelect={({ id }) => onReplace(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
