import type { PaymentResponse } from '@domain/contracts/payments';
import type { Transaction } from '@domain/contracts/transactions';
import type { Poisha } from '@domain/money';
import type { TransactionRow } from './tables';

export interface PaymentState {
  transaction: TransactionRow;
  walletBalance: Poisha;
}

export function serializeTransaction(row: TransactionRow): Transaction {
  return {
    id: row.id,
    userId: row.userId,
    kind: row.kind,
    target: row.target,
    operatorOrBiller: row.operatorOrBiller,
    operatorOrBillerName: row.operatorOrBillerName,
    amount: row.amount,
    fee: row.fee,
    status: row.status,
    timeline: row.timeline,
    reference: row.reference,
    providerRef: row.providerRef,
    failureReason: row.failureReason,
    sentToSupportAt: row.sentToSupportAt?.toISOString() ?? null,
    billCategory: row.billCategory,
    billNumber: row.billNumber,
    billMonth: row.billMonth,
    billAccountName: row.billAccountName,
    meterTokens: row.meterTokens,
    customerId: row.customerId,
    serviceCharge: row.serviceCharge,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function serializePaymentState({
  transaction,
  walletBalance,
}: PaymentState): PaymentResponse {
  return { transaction: serializeTransaction(transaction), walletBalance };
}
