import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesDialog } from '@/components/app/DiscardChangesDialog';
import { Sheet } from '@/components/ui';
import type { CustomerPrefill } from '@/navigation/params/ledger';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { CustomerPicker } from './CustomerPicker';

interface CustomerPickerSheetProps {
  visible: boolean;
  title?: string;
  /** Prefill the form for a new customer. */
  initialName?: string;
  initialPhone?: string | null;
  onSelect: (customer: StoredCustomer) => void;
  onClose: () => void;
}

/** Finds or adds a customer. Choosing a customer also closes the sheet. */
export function CustomerPickerSheet({
  visible,
  title,
  onClose,
  onSelect,
  ...prefillProps
}: CustomerPickerSheetProps) {
  const { t } = useTranslation();
  // A swipe has closed the sheet by the time of `onClose`, so "Keep editing" reopens it from this.
  const [draft, setDraft] = useState<CustomerPrefill | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closePicker() {
    setDraft(null);
    setIsConfirmingDiscard(false);
    onClose();
  }

  function selectCustomer(customer: StoredCustomer) {
    closePicker();
    onSelect(customer);
  }

  return (
    <>
      <Sheet
        visible={visible && !isConfirmingDiscard}
        title={title ?? t('ledger.picker.title')}
        onClose={draft ? () => setIsConfirmingDiscard(true) : closePicker}
      >
        <CustomerPicker
          {...prefillProps}
          initialDraft={draft}
          onDraftChange={setDraft}
          onSelect={selectCustomer}
        />
      </Sheet>
      <DiscardChangesDialog
        visible={isConfirmingDiscard}
        onDiscard={closePicker}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
