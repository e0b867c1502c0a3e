import type { BillerList, OperatorList } from '@domain/contracts/paymentCatalog';
import {
  type BillFetchRequest,
  type BillFetchResponse,
  type BillPaymentRequest,
  IDEMPOTENCY_KEY_HEADER,
  type PaymentResponse,
  type RechargeRequest,
  type ResolveKeyResponse,
  type TopupRequest,
  type TopupResponse,
} from '@domain/contracts/payments';
import { getJson, postJson } from './client';

function postIdempotentRequest<Body>(path: string, request: unknown, idempotencyKey: string) {
  return postJson<Body>(path, request, { headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey } });
}

export const fetchOperators = async () => (await getJson<OperatorList>('/operators')).items;

export const fetchBillers = async () => (await getJson<BillerList>('/billers')).items;

export const fetchBill = async (request: BillFetchRequest) =>
  (await postJson<BillFetchResponse>('/bills/fetch', request)).bill;

export const sendRecharge = (request: RechargeRequest, idempotencyKey: string) =>
  postIdempotentRequest<PaymentResponse>('/recharges', request, idempotencyKey);

export const sendBillPayment = (request: BillPaymentRequest, idempotencyKey: string) =>
  postIdempotentRequest<PaymentResponse>('/bills', request, idempotencyKey);

export const startTopup = (request: TopupRequest, idempotencyKey: string) =>
  postIdempotentRequest<TopupResponse>('/wallet/topups', request, idempotencyKey);

export const resolvePaymentKey = (idempotencyKey: string) =>
  postJson<ResolveKeyResponse>('/payments/resolve', { idempotencyKey });

/** Prompts the server to query the provider, unless it did so very recently. */
export const refreshPayment = (transactionId: string) =>
  postJson<PaymentResponse>(`/transactions/${transactionId}/refresh`);
