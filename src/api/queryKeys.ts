/** The prefix of every query whose result a payment can change. */
export const WALLET_QUERY_KEY = ['wallet'] as const;

/** Queries under this prefix hold a `TransactionPage`. */
export const TRANSACTION_LIST_QUERY_KEY = [...WALLET_QUERY_KEY, 'transactionList'] as const;

/** Infinite queries under this prefix hold `HistoryPage`s. */
export const HISTORY_FEED_QUERY_KEY = [...WALLET_QUERY_KEY, 'historyFeed'] as const;

export const getTransactionQueryKey = (transactionId: string) =>
  [...WALLET_QUERY_KEY, 'transaction', transactionId] as const;

export const NOTIFICATIONS_QUERY_KEY = ['notifications'] as const;
export const NOTIFICATION_LIST_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'list'] as const;
export const UNREAD_COUNT_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'] as const;
