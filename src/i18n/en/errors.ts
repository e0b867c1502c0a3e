import type { ErrorCode } from '@/api/errors/ApiError';

const codes: Record<ErrorCode, string> = {
  network_error: 'Could not reach Doel Khata. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  cancelled: 'That was stopped before it finished. Try again.',
  unknown_error: 'Something went wrong. Try again.',
  offline_unlock_unavailable: 'This cannot be checked offline. Connect to the internet to unlock.',
  offline_pin_unavailable: 'Your PIN cannot be checked offline yet. Use your password.',
  offline_attempt_limit: 'Too many wrong tries. Connect to the internet to unlock.',

  invalid_request: 'Some details were not accepted. Check them and try again.',
  unauthorized: 'You were signed out. Sign in again.',
  not_found: 'This could not be found.',
  payload_too_large: 'That is too much to send at once.',
  rate_limited: 'Too many requests.',
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'Doel Khata is unavailable right now. Try again shortly.',

  session_expired: 'Your session has expired. Enter your PIN or password.',
  wrong_password: 'Wrong password.',
  wrong_pin: 'Wrong PIN.',
  locked: 'Locked after 5 wrong passwords.',
  pin_disabled: 'Your PIN is off after 5 wrong tries. Use your password.',
  pin_not_set: 'You have not set a PIN. Use your password.',
  wrong_code: 'Wrong code.',
  expired_code: 'This code has expired. Ask for a new one.',
  resend_too_soon: 'A code was just sent.',
  resend_limit: 'No more codes can be sent for now.',
  sms_unavailable: 'The code could not be sent. Try again shortly.',
  phone_taken: 'This number already has an account. Go back and sign in.',
  reset_needs_support: 'To protect your account, support must allow a reset on this phone first.',
  reset_expired: 'This reset has expired. Go back and ask for a new code.',

  too_many_changes: 'There are too many changes to send at once.',
  unknown_customer: 'This customer is no longer in your khata. Choose another.',
  entry_limit: 'Your khata has reached its limit of entries.',

  insufficient_balance: 'Insufficient balance',
  duplicate_payment: 'You made this same payment in the last 2 minutes.',
  idempotency_conflict:
    'This payment changed after it was sent. Check History before paying again.',
  idempotency_key_voided: 'This payment was cancelled and nothing was charged. Start again.',
  payments_blocked: 'Payments are off for this account.',
  fee_changed: 'The fee has changed. Check it and confirm again.',
  amount_out_of_range: 'This amount is outside the allowed range.',
  unknown_operator: 'This operator is not available. Choose another.',
  unknown_biller: 'This biller is no longer available.',
  invalid_bill_account: 'This number does not look right for this biller. Check your bill.',
  unknown_bill_account: 'The biller has no account with this number. Check your bill.',
  no_bill_due: 'There is no bill to pay for this account.',
  bill_already_paid: 'This bill is already paid.',
  bill_pending: 'A payment for this bill is still pending.',
  bill_changed: 'The bill has changed. Check the new amount and confirm again.',
  biller_unavailable: 'The biller is not answering. Nothing was charged. Try again later.',
  checkout_unavailable: 'Checkout could not be opened. Nothing was charged. Try again later.',
  invalid_signature: 'This request could not be verified.',
  duplicate_payee: 'You have already saved this one.',
  too_many_payees: 'Your saved list is full. Remove one to save another.',
};

export const errors = {
  codes,
  attemptsLeft_one: '{{count}} try left.',
  attemptsLeft_other: '{{count}} tries left.',
  retryAfterMinutes_one: 'Try again in {{count}} minute.',
  retryAfterMinutes_other: 'Try again in {{count}} minutes.',
  paymentBlock: {
    offline: 'You are offline. Payments need a connection.',
    rooted: 'Payments are off because this phone appears to be rooted or jailbroken.',
    deletionRequested: 'Payments are off because you asked to delete this account.',
    frozen: 'Payments are off because this account is frozen. Contact support.',
    passwordReset: 'Payments are off until {{until}} because your password was reset.',
  },
  rooted: {
    title: 'This phone may not be safe',
    message:
      'It appears to be rooted or jailbroken, so other apps could read your PIN. Recharge, Bill Pay and Add Money are off on this phone. Your khata works as usual.',
  },
  crash: {
    title: 'Something went wrong',
    hint: 'Your balance and saved entries are safe.',
  },
  unreadableStorage: {
    title: 'Could not open your saved data',
    hint: 'Nothing has been erased. If Retry does not help, free some space or restart your phone.',
  },
  unsavedChanges: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    keepEditing: 'Keep editing',
    discard: 'Discard',
  },
};
