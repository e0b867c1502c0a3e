export const home = {
  greetings: {
    morning: 'Good morning,',
    afternoon: 'Good afternoon,',
    evening: 'Good evening,',
    night: 'Welcome,',
  },
  walletBalance: 'Wallet balance',
  addMoney: 'Add Money',
  offline: 'You are offline. Payments are off.',
  tiles: { recharge: 'Recharge', billPay: 'Bill Pay', ledger: 'Ledger', history: 'History' },
  pending: {
    status: 'Payment pending',
    withSupport: 'Support is checking',
    check: 'Check',
    checkLabel: 'Check the pending payment',
    seeAll: 'See all pending payments',
  },
  setup: {
    title: 'Get started',
    wallet: { label: 'Recharge and pay bills', detail: 'First put some money in your wallet' },
    ledger: { label: 'Start your khata', detail: 'Keep track of who owes you, even offline' },
    pin: { label: 'Set a PIN', detail: 'Pay with 4 digits instead of your password' },
  },
  khata: {
    title: 'Your khata',
    creditToday: 'Gave today',
    paymentToday: 'Received today',
  },
  recent: 'Recent transactions',
};
