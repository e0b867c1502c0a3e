interface HistoryFilterParams {
  kind?: 'recharge' | 'bill' | 'topup';
  operatorOrBiller?: string;
  from?: string;
  to?: string;
}

export type HomeTabParams = {
  Home: undefined;
  History: { filter?: HistoryFilterParams } | undefined;
};

export type HomeStackParams = {
  TransactionDetail: { transactionId: string };
  Notifications: undefined;
};
