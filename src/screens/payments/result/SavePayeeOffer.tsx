import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayeeDraft } from '@/components/payees/PayeeForm';
import { PayeeSheet } from '@/components/payees/PayeeSheet';
import { Card, IconTile, ListRow } from '@/components/ui';
import { usePayees } from '@/hooks/payments/usePayees';
import type { Transaction } from '@domain/contracts/transactions';
import { findByTarget } from '@domain/payments/paymentTarget';

interface SavePayeeOfferProps {
  transaction: Transaction;
}

/** Offered once a payment has shown that its target is valid. */
export function SavePayeeOffer({ transaction }: SavePayeeOfferProps) {
  const { t } = useTranslation();
  const { data: payees } = usePayees();
  const [draft, setDraft] = useState<PayeeDraft | null>(null);
  const { kind, status, target, operatorOrBiller } = transaction;
  if (!payees || status !== 'success' || kind === 'topup' || operatorOrBiller === null) return null;

  return (
    <>
      {!findByTarget(payees, transaction) && (
        <Card flush>
          <ListRow
            leading={<IconTile icon="star-outline" tone="amber" />}
            title={t(`payees.saveTitle.${kind}`)}
            subtitle={t('payees.saveHint')}
            hasChevron
            onPress={() => setDraft({ kind, target, operatorOrBiller })}
          />
        </Card>
      )}
      <PayeeSheet draft={draft} onClose={() => setDraft(null)} />
    </>
  );
}
