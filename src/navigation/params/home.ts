import type { HistoryFilter } from '@domain/contracts/history';

export type HomeTabParams = {
  Home: undefined;
  History: undefined;
};

export type HomeStackParams = {
  FilteredHistory: { title: string; filter: HistoryFilter };
  TransactionDetail: { transactionId: string };
  Notifications: undefined;
};
