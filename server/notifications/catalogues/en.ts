import type { Catalogue } from './catalogue';

export const ENGLISH_CATALOGUE: Catalogue = {
  sms: {
    signInCode: (code) =>
      `${code} is your Doel Khata code. It is valid for 5 minutes. Never share it with anyone.`,
    resetCode: (code) =>
      `${code} is the code to reset your Doel Khata password. Never share it with anyone.`,
  },
  account: {
    passwordChanged: {
      title: 'Password changed',
      body: 'Your other devices were signed out. If this was not you, contact support now.',
    },
    passwordResetAllowed: {
      title: 'Password reset allowed',
      body: 'You can reset your password once in the next 24 hours. If you did not ask for this, contact support now.',
    },
    paymentsHeld: {
      title: 'Payments paused for 24 hours',
      body: 'Your password was reset without a PIN, so we are keeping your money safe. Your ledger still works.',
    },
    pinChanged: {
      title: 'New PIN set',
      body: 'Use it to confirm payments and unlock the app. If this was not you, change your password now.',
    },
    deletionRequested: {
      title: 'Account deletion requested',
      body: 'Payments are off. Your account will be deleted within 30 days. Contact support to cancel.',
    },
    deletionCancelled: {
      title: 'Deletion request cancelled',
      body: 'Your account and ledger will not be deleted.',
    },
    accountFrozen: {
      title: 'Account frozen',
      body: 'Support has stopped payments on your account. Your ledger still works.',
    },
    accountUnfrozen: {
      title: 'Account no longer frozen',
      body: 'Support has lifted the freeze on your account.',
    },
  },
  payment: {
    recharge: {
      paymentSucceeded: ({ amount, target }) => ({
        title: 'Recharge successful',
        body: `${amount} was sent to ${target}.`,
      }),
      paymentFailed: ({ total, target }) => ({
        title: 'Recharge refunded',
        body: `The recharge to ${target} failed. ${total} is back in your wallet.`,
      }),
      paymentSentToSupport: ({ amount, target }) => ({
        title: 'Recharge under review',
        body: `Support is checking the ${amount} recharge to ${target}. Please do not send it again.`,
      }),
    },
    bill: {
      paymentSucceeded: ({ amount, target }) => ({
        title: 'Bill paid',
        body: `${amount} was paid to ${target}.`,
      }),
      paymentFailed: ({ total, target }) => ({
        title: 'Bill payment refunded',
        body: `The payment to ${target} failed. ${total} is back in your wallet.`,
      }),
      paymentSentToSupport: ({ amount, target }) => ({
        title: 'Bill payment under review',
        body: `Support is checking the ${amount} payment to ${target}. Please do not pay it again.`,
      }),
    },
    topup: {
      paymentSucceeded: ({ amount }) => ({
        title: 'Money added',
        body: `${amount} was added to your wallet.`,
      }),
      paymentFailed: ({ amount }) => ({
        title: 'Money not added',
        body: `The ${amount} payment was not completed.`,
      }),
      paymentSentToSupport: ({ amount }) => ({
        title: 'Add Money under review',
        body: `Support is checking your ${amount} payment. We will tell you the result.`,
      }),
    },
  },
  newDevice: (deviceLabel) => ({
    title: 'Sign-in on a new device',
    body: `Your password was entered on “${deviceLabel}”. If this was not you, change your password now.`,
  }),
  customerDeleted: {
    due: (name, amount) => ({
      title: 'Deleted customer had a due',
      body: `${name} owed ${amount} after changes from another device. Tap to add them back.`,
    }),
    advance: (name, amount) => ({
      title: 'Deleted customer had an advance',
      body: `${name} had an advance of ${amount} after changes from another device. Tap to add them back.`,
    }),
    settled: (name) => ({
      title: 'Deleted customer was settled',
      body: `${name} owed nothing after changes from another device. Tap to add them back.`,
    }),
  },
};
