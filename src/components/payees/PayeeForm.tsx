import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { createFieldSchema } from '@/components/auth/formSchemas';
import { BillAccountField } from '@/components/payments/form/BillAccountField';
import { OperatorField } from '@/components/payments/form/OperatorField';
import {
  createBillAccountFieldSchema,
  mobileNumberFieldSchema,
  toPhoneFieldText,
} from '@/components/payments/form/paymentFields';
import { Button, FormPhoneField, FormTextField, Text, useToast } from '@/components/ui';
import { useBillers, useOperators } from '@/hooks/payments/useCatalog';
import { useDeferredAction } from '@/hooks/payments/useDeferredAction';
import { usePayeeChanges } from '@/hooks/payments/usePayees';
import { useRecipient } from '@/hooks/payments/useRecipient';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useLanguage } from '@/i18n/useLanguage';
import { MAX_NAME_LENGTH, nameSchema } from '@domain/contracts/common';
import type { Payee } from '@domain/contracts/payees';

export type PayeeDraft = Pick<Payee, 'kind' | 'target' | 'operatorOrBiller'> &
  Partial<Pick<Payee, 'id' | 'nickname'>>;

const nicknameFieldSchema = createFieldSchema(nameSchema, {
  empty: 'payees.nicknameRequired',
  invalid: 'payees.nicknameTooLong',
});

interface PayeeFormProps {
  draft: PayeeDraft;
  onDone: () => void;
}

export function PayeeForm({ draft, onDone }: PayeeFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTarget } = useTransactionPresenter();
  const { showToast } = useToast();
  const { savePayee } = usePayeeChanges();
  const { data: operators = [] } = useOperators();
  const { data: billers = [] } = useBillers();
  const isNumber = draft.kind === 'recharge';
  const biller = isNumber ? undefined : billers.find(({ code }) => code === draft.operatorOrBiller);
  const billAccountSchema = biller ? createBillAccountFieldSchema(biller) : z.string();
  // A target that was just paid or looked up needs only its nickname.
  const isTargetEditable = draft.id !== undefined || draft.target === '';

  const { form, submitForm, isPending, requestError } = useRequestForm({
    schema: z.object({
      nickname: nicknameFieldSchema,
      target: isNumber ? mobileNumberFieldSchema : billAccountSchema,
    }),
    defaultValues: {
      nickname: draft.nickname ?? '',
      target: isNumber ? toPhoneFieldText(draft.target, language) : draft.target,
    },
    errorFields: { duplicate_payee: 'target' },
    sendRequest: saveValues,
  });
  const { control } = form;
  const targetInput = useWatch({ control, name: 'target' });
  const recipient = useRecipient(isNumber ? targetInput : '', operators, draft.operatorOrBiller);
  // Saving earlier would store the prefix's operator for a ported number.
  const { requestAction: requestSubmit, isDeferred } = useDeferredAction(submitForm, {
    isReady: !recipient.isOperatorPending,
  });

  async function saveValues({
    nickname,
    target,
  }: Pick<Payee, 'nickname' | 'target'>): Promise<void> {
    const operatorOrBiller =
      isNumber && isTargetEditable ? recipient.operator?.code : draft.operatorOrBiller;
    // The operator field already shows that a choice is required.
    if (!operatorOrBiller) return;
    await savePayee({ kind: draft.kind, nickname, target, operatorOrBiller }, draft.id);
    onDone();
    showToast({ message: t('payees.saved', { name: nickname }) });
  }

  return (
    <>
      {!isTargetEditable && <Text color="textSecondary">{formatTarget(draft)}</Text>}
      <FormTextField
        control={control}
        name="nickname"
        label={t('payees.nickname')}
        placeholder={t(`payees.nicknamePlaceholder.${draft.kind}`)}
        errorValues={{ maximum: MAX_NAME_LENGTH }}
        autoCapitalize="words"
        autoFocus={draft.id === undefined}
        returnKeyType={draft.target ? 'done' : 'next'}
        onSubmitEditing={draft.target ? requestSubmit : () => form.setFocus('target')}
      />
      {isTargetEditable && isNumber && (
        <>
          <FormPhoneField
            control={control}
            name="target"
            label={t('payments.recharge.number')}
            returnKeyType="done"
            onSubmitEditing={requestSubmit}
          />
          <OperatorField
            operators={operators}
            value={recipient.operator}
            isRequired={recipient.phone !== null && !recipient.isOperatorPending}
            onChange={recipient.selectOperator}
          />
        </>
      )}
      {isTargetEditable && biller && (
        <BillAccountField
          control={control}
          name="target"
          biller={biller}
          returnKeyType="done"
          onSubmitEditing={requestSubmit}
        />
      )}
      <RequestErrorBanner error={requestError} />
      <Button label={t('common.save')} busy={isPending || isDeferred} onPress={requestSubmit} />
    </>
  );
}
