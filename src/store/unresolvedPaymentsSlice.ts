import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TransactionKind } from '@domain/contracts/transactions';
import type { Poisha } from '@domain/money';
import { accountDeleted } from './sessionSlice';

/** A payment that may have reached the server. It holds too little to be sent again. */
export interface UnresolvedPayment {
  idempotencyKey: string;
  accountId: string;
  kind: TransactionKind;
  target: string;
  amount: Poisha;
}

interface UnresolvedPaymentsState {
  payments: UnresolvedPayment[];
  /** Keys that an open form may still send. Not persisted, so a restart abandons them. */
  activeKeys: string[];
}

const initialState: UnresolvedPaymentsState = { payments: [], activeKeys: [] };

export const unresolvedPaymentsSlice = createSlice({
  name: 'unresolvedPayments',
  initialState,
  reducers: {
    paymentStarted(state, { payload: payment }: PayloadAction<UnresolvedPayment>) {
      state.payments.push(payment);
      state.activeKeys.push(payment.idempotencyKey);
    },
    paymentAbandoned(state, { payload: key }: PayloadAction<string>) {
      state.activeKeys = state.activeKeys.filter((activeKey) => activeKey !== key);
    },
    paymentResolved(state, { payload: key }: PayloadAction<string>) {
      state.payments = state.payments.filter(({ idempotencyKey }) => idempotencyKey !== key);
      state.activeKeys = state.activeKeys.filter((activeKey) => activeKey !== key);
    },
  },
  extraReducers(builder) {
    builder.addCase(accountDeleted, (state, { payload: accountId }) => {
      state.payments = state.payments.filter((payment) => payment.accountId !== accountId);
    });
  },
  selectors: {
    selectAbandonedPayment: ({ payments, activeKeys }, accountId: string) =>
      payments.find(
        (payment) => payment.accountId === accountId && !activeKeys.includes(payment.idempotencyKey)
      ),
  },
});

export const { paymentStarted, paymentAbandoned, paymentResolved } =
  unresolvedPaymentsSlice.actions;
export const { selectAbandonedPayment } = unresolvedPaymentsSlice.selectors;
