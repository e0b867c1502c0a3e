import { expect, it, vi } from 'vitest';
import { ApiError } from '@/api/errors/ApiError';
import { createTopupSender } from '@/services/payments/topupSender';
import { setUpKeyStorage } from './setUpKeyStorage';

const RESPONSE = { transaction: { id: 'transaction' }, checkoutUrl: 'https://checkout.example' };
const TIMEOUT_ERROR = new ApiError('timeout');

async function setUpSender() {
  const keyStorage = await setUpKeyStorage();
  const dependencies = {
    startTopup: vi.fn().mockResolvedValue(RESPONSE),
    resolveKey: vi.fn().mockResolvedValue({ transaction: null, walletBalance: 0 }),
    showCheckout: vi.fn(),
  };
  return {
    ...keyStorage,
    ...dependencies,
    ...createTopupSender({ ...keyStorage.keyStoreOptions, ...dependencies }),
    getSentKeys: () => dependencies.startTopup.mock.calls.map(([, key]) => key),
  };
}

/** A sender whose request for ৳500 has timed out. */
async function setUpTimedOutSender() {
  const sender = await setUpSender();
  sender.startTopup.mockRejectedValueOnce(TIMEOUT_ERROR);
  await expect(sender.sendTopup(500_00)).rejects.toBe(TIMEOUT_ERROR);
  return sender;
}

it.each(['startTopup', 'showCheckout'])('has the key on disk during %s', async (stepName) => {
  const sender = await setUpSender();
  let savedKey;
  sender[stepName].mockImplementation(async () => {
    await sender.flushWrites();
    savedKey = (await sender.findPaymentAfterRestart())?.idempotencyKey;
    return RESPONSE;
  });
  await sender.sendTopup(500_00);

  expect(sender.getSentKeys()).toEqual([savedKey]);
});

it('leaves nothing to resolve once the checkout has closed', async () => {
  const { sendTopup, flushWrites, findPaymentAfterRestart } = await setUpSender();
  await sendTopup(500_00);
  await flushWrites();

  expect(await findPaymentAfterRestart()).toBeUndefined();
});

it('leaves nothing to resolve after a rejection', async () => {
  const { startTopup, sendTopup, abandonTopup, findAbandonedPayment } = await setUpSender();
  startTopup.mockRejectedValue(new ApiError('checkout_unavailable', { status: 424 }));
  await expect(sendTopup(500_00)).rejects.toMatchObject({ code: 'checkout_unavailable' });
  abandonTopup();

  expect(findAbandonedPayment()).toBeUndefined();
});

it('sends nothing if the key cannot be saved', async () => {
  const { failWrites, startTopup, sendTopup } = await setUpSender();
  failWrites();

  expect(await sendTopup(500_00)).toEqual({ status: 'storageFailed' });
  expect(startTopup).not.toHaveBeenCalled();
});

it('retries the same amount with the same key', async () => {
  const { sendTopup, getSentKeys } = await setUpTimedOutSender();
  await sendTopup(500_00);

  const [firstKey, secondKey] = getSentKeys();
  expect(secondKey).toBe(firstKey);
});

it('resolves the old key and sends a changed amount with a new one', async () => {
  const { sendTopup, resolveKey, getSentKeys } = await setUpTimedOutSender();
  await sendTopup(600_00);

  const [firstKey, secondKey] = getSentKeys();
  expect(resolveKey).toHaveBeenCalledExactlyOnceWith(firstKey);
  expect(secondKey).not.toBe(firstKey);
});

it('offers a timed-out top-up for resolution once it is abandoned', async () => {
  const { abandonTopup, findAbandonedPayment } = await setUpTimedOutSender();
  abandonTopup();

  expect(findAbandonedPayment()).toMatchObject({ kind: 'topup', amount: 500_00 });
});

it('opens no checkout for a top-up abandoned during its request', async () => {
  const { startTopup, sendTopup, abandonTopup, showCheckout } = await setUpSender();
  startTopup.mockImplementation(async () => {
    abandonTopup();
    return RESPONSE;
  });

  expect(await sendTopup(500_00)).toEqual({ status: 'abandoned' });
  expect(showCheckout).not.toHaveBeenCalled();
});
