import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayeeDraft } from '@/components/payees/PayeeForm';
import { PayeeSheet } from '@/components/payees/PayeeSheet';
import { groupPayees } from '@/components/payees/payeeViewModel';
import { SavedBillRow } from '@/components/payees/SavedBillRow';
import {
  Avatar,
  EmptyState,
  ErrorState,
  HeaderButton,
  IconButton,
  ListRow,
  PushedHeader,
  RowGroup,
  ScrollScreen,
  SectionHeading,
  SkeletonRows,
} from '@/components/ui';
import { usePayees } from '@/hooks/payments/usePayees';
import { usePayPayee } from '@/hooks/payments/useRepeatPayment';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import type { Payee } from '@domain/contracts/payees';

const NEW_NUMBER_DRAFT: PayeeDraft = { kind: 'recharge', target: '', operatorOrBiller: '' };

export function SavedPayeesScreen() {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const payPayee = usePayPayee();
  const { data: payees, error, refetch } = usePayees();
  const [draft, setDraft] = useState<PayeeDraft | null>(null);
  const { numbers, bills } = groupPayees(payees ?? []);
  const addAction = { label: t('payees.addNumber'), onPress: () => setDraft(NEW_NUMBER_DRAFT) };

  function renderEditButton(payee: Payee) {
    return (
      <IconButton
        icon="create-outline"
        label={t('payees.editLabel', { name: payee.nickname })}
        onPress={() => setDraft(payee)}
      />
    );
  }

  return (
    <ScrollScreen
      header={
        <PushedHeader
          title={t('payees.title')}
          actions={Boolean(payees?.length) && <HeaderButton icon="add" {...addAction} />}
        />
      }
      offlineMessage={t('errors.paymentBlock.offline')}
      onRefresh={refetch}
    >
      {!payees &&
        (error ? <ErrorState hint={getErrorMessage(error)} onRetry={refetch} /> : <SkeletonRows />)}
      {payees?.length === 0 && (
        <EmptyState
          icon="star-outline"
          title={t('payees.emptyTitle')}
          hint={t('payees.emptyHint')}
          action={addAction}
        />
      )}
      {numbers.length > 0 && (
        <>
          <SectionHeading title={t('payees.numbers')} />
          <RowGroup>
            {numbers.map((payee) => (
              <ListRow
                key={payee.id}
                leading={<Avatar name={payee.nickname} seed={payee.id} />}
                title={payee.nickname}
                subtitle={`${formatPhone(payee.target)} · ${payee.operatorOrBillerName[language]}`}
                trailing={renderEditButton(payee)}
                onPress={() => payPayee(payee)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {bills.length > 0 && (
        <>
          <SectionHeading title={t('payees.bills')} />
          <RowGroup>
            {bills.map((payee) => (
              <SavedBillRow key={payee.id} payee={payee} trailing={renderEditButton(payee)} />
            ))}
          </RowGroup>
        </>
      )}
      <PayeeSheet draft={draft} onClose={() => setDraft(null)} />
    </ScrollScreen>
  );
}
