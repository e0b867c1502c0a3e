import { expect, it, vi } from 'vitest';
import { ApiError } from '@/api/errors/ApiError';
import { createPaymentSender } from '@/services/payments/paymentSender';
import { ZERO_POISHA } from '@domain/money';
import { buildOrder } from '@test/support/paymentBuilders';
import { setUpKeyStorage } from './setUpKeyStorage';

const CREDENTIAL = { password: 'planted-password-1' };
const RESPONSE = { transaction: { id: 'transaction' }, walletBalance: 400_00 };
const TIMEOUT_ERROR = new ApiError('timeout');
const REJECTION = new ApiError('rate_limited', { status: 429 });

async function setUpSender() {
  const keyStorage = await setUpKeyStorage();
  const dependencies = {
    sendOrder: vi.fn().mockResolvedValue(RESPONSE),
    resolveKey: vi.fn().mockResolvedValue({ transaction: null, walletBalance: 500_00 }),
    ensureCustomerSynced: vi.fn().mockResolvedValue(true),
  };
  const sender = createPaymentSender({ ...keyStorage.keyStoreOptions, ...dependencies });

  return {
    ...keyStorage,
    ...dependencies,
    abandonPayment: sender.abandonPayment,
    sendPayment: (order = buildOrder()) => sender.sendPayment(order, CREDENTIAL),
    getSentKeys: () => dependencies.sendOrder.mock.calls.map(([, , key]) => key),
  };
}

it('has the key on disk when the request starts', async () => {
  const { sendOrder, sendPayment, getSentKeys, findPaymentAfterRestart } = await setUpSender();
  let savedKey;
  sendOrder.mockImplementation(async () => {
    savedKey = (await findPaymentAfterRestart())?.idempotencyKey;
    return RESPONSE;
  });
  await sendPayment();

  expect(getSentKeys()).toEqual([savedKey]);
});

it('sends nothing if the key cannot be saved', async () => {
  const { failWrites, sendOrder, sendPayment } = await setUpSender();
  failWrites();

  expect(await sendPayment()).toEqual({ status: 'unsent', reason: 'storageFailed' });
  expect(sendOrder).not.toHaveBeenCalled();
});

it('sends nothing for a customer that the server does not have', async () => {
  const { ensureCustomerSynced, sendOrder, sendPayment } = await setUpSender();
  ensureCustomerSynced.mockResolvedValue(false);
  const creditSale = { customerId: 'customer', customerName: 'Rahim', serviceCharge: ZERO_POISHA };

  expect(await sendPayment(buildOrder({ creditSale }))).toEqual({
    status: 'unsent',
    reason: 'customerNotSynced',
  });
  expect(sendOrder).not.toHaveBeenCalled();
});

it('stores no credential with an unresolved payment', async () => {
  const { sendOrder, sendPayment, getSentKeys, storedValues } = await setUpSender();
  sendOrder.mockRejectedValue(TIMEOUT_ERROR);
  await sendPayment();

  const storedText = [...storedValues.values()].join();
  expect(storedText).toContain(getSentKeys()[0]);
  expect(storedText).not.toContain(CREDENTIAL.password);
});

it.each([
  TIMEOUT_ERROR,
  new ApiError('network_error'),
  new ApiError('service_unavailable', { status: 502 }),
  new ApiError('unknown_error', { status: 408 }),
])('retries with the same key after $code', async (error) => {
  const { sendOrder, sendPayment, getSentKeys } = await setUpSender();
  sendOrder.mockRejectedValueOnce(error);

  expect(await sendPayment()).toEqual({ status: 'outcomeUnknown' });
  expect(await sendPayment()).toMatchObject({ status: 'accepted' });
  expect(new Set(getSentKeys()).size).toBe(1);
});

it.each([
  ['accepted', async () => RESPONSE],
  ['rejected', () => Promise.reject(REJECTION)],
])('leaves nothing to resolve once a payment is %s', async (status, sendRequest) => {
  const { sendOrder, sendPayment, flushWrites, findPaymentAfterRestart } = await setUpSender();
  sendOrder.mockImplementation(sendRequest);

  expect(await sendPayment()).toMatchObject({ status });
  await flushWrites();
  expect(await findPaymentAfterRestart()).toBeUndefined();
});

it.each([
  ['accepted', 'finds the first request', async () => RESPONSE],
  ['rejected', 'voids it', async () => ({ transaction: null })],
  ['outcomeUnknown', 'fails', () => Promise.reject(TIMEOUT_ERROR)],
])('reports a rejected retry as %s if resolving the key %s', async (status, _, resolveRequest) => {
  const { sendOrder, resolveKey, sendPayment } = await setUpSender();
  sendOrder.mockRejectedValueOnce(TIMEOUT_ERROR).mockRejectedValueOnce(REJECTION);
  resolveKey.mockImplementation(resolveRequest);
  await sendPayment();

  expect(await sendPayment()).toMatchObject({ status });
});

it('offers an unresolved payment for resolution only after it is abandoned', async () => {
  const { sendOrder, sendPayment, abandonPayment, findAbandonedPayment } = await setUpSender();
  sendOrder.mockRejectedValue(TIMEOUT_ERROR);
  await sendPayment();
  expect(findAbandonedPayment()).toBeUndefined();

  abandonPayment();
  expect(findAbandonedPayment()).toMatchObject({ amount: 100_00 });
});

it('never sends an abandoned payment again', async () => {
  const { sendOrder, sendPayment, abandonPayment } = await setUpSender();
  sendOrder.mockRejectedValue(TIMEOUT_ERROR);
  await sendPayment();
  abandonPayment();

  expect(await sendPayment()).toEqual({ status: 'abandoned' });
  expect(sendOrder).toHaveBeenCalledOnce();
});

it('hides an unresolved payment from another account', async () => {
  const { sendOrder, sendPayment, findPaymentAfterRestart } = await setUpSender();
  sendOrder.mockRejectedValue(TIMEOUT_ERROR);
  await sendPayment();

  expect(await findPaymentAfterRestart()).toBeDefined();
  expect(await findPaymentAfterRestart('another-account')).toBeUndefined();
});
