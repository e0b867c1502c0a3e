import { useState } from 'react';
import { inferOperator, lookUpNumber } from '@/services/payments/recipientLookup';
import type { Operator } from '@domain/contracts/paymentCatalog';
import { parseMobileNumber } from '@domain/phone';
import type { PickedContact } from '../useContactPicker';
import { usePayees } from './usePayees';
import { useRecentNumbers } from './useRecentNumbers';

/** The name, operator and history of the number being typed. */
export function useRecipient(
  phoneInput: string,
  operators: readonly Operator[],
  initialOperatorCode?: string
) {
  const phone = parseMobileNumber(phoneInput);
  const { data: payees = [] } = usePayees();
  const { recentNumbers, isLookupPending } = useRecentNumbers(phoneInput);
  const [contact, setContact] = useState<PickedContact | null>(null);
  const [selectedCode, setSelectedCode] = useState(initialOperatorCode);
  const [previousPhone, setPreviousPhone] = useState(phone);

  if (phone !== previousPhone) {
    setPreviousPhone(phone);
    // An operator selected for one number must not carry over to the next.
    if (previousPhone !== null) setSelectedCode(undefined);
  }

  const sources = { payees, recentNumbers };
  const { payee, lastRecharge } = lookUpNumber(phoneInput, sources);
  const selectedOperator = operators.find(({ code }) => code === selectedCode);

  return {
    phone,
    name: payee?.nickname ?? (contact?.phone === phone ? contact.name : undefined),
    operator: selectedOperator ?? inferOperator(phoneInput, operators, sources),
    isOperatorPending: phone !== null && !selectedOperator && isLookupPending,
    lastRecharge,
    sources,
    selectOperator: setSelectedCode,
    setContact,
  };
}

export type Recipient = ReturnType<typeof useRecipient>;
