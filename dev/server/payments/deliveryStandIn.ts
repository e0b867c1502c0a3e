import { once } from 'node:events';
import { MINUTE_MS } from '@domain/duration';
import type { DeliveryProvider, DeliveryResult } from '@server/providers/delivery';
import type { CallbackSigner } from './callbackSigner';
import type { OutcomeSettings } from './outcomeSettings';

interface DeliveryStandInOptions<Order> {
  outcomeSettings: OutcomeSettings;
  signer: CallbackSigner;
  getTarget(order: Order): string;
  /** The final result when the outcome is set to `success`. */
  deliverOrder(order: Order): DeliveryResult;
}

interface DeliveryRecord<Order> {
  order: Order;
  result: DeliveryResult;
}

/** An in-memory airtime or bill provider. Once it has given a final result, it repeats it. */
export function createDeliveryStandIn<Order extends { reference: string }>({
  outcomeSettings,
  signer,
  getTarget,
  deliverOrder,
}: DeliveryStandInOptions<Order>): DeliveryProvider<Order> {
  const records = new Map<string, DeliveryRecord<Order>>();

  function resolveRecord(record: DeliveryRecord<Order>): DeliveryResult {
    if (record.result.status !== 'pending') return record.result;
    const outcome = outcomeSettings.getOutcome(getTarget(record.order));
    if (outcome === 'timeout') throw new Error('The provider outcome is set to timeout');
    if (outcome === 'success') record.result = deliverOrder(record.order);
    if (outcome === 'failed') record.result = { status: 'failed', reason: 'declined' };
    return record.result;
  }

  return {
    notFoundFinalAfterMs: 10 * MINUTE_MS,
    verifyCallback: signer.verifyCallback,

    async sendPayment(order, signal) {
      if (records.has(order.reference))
        throw new Error(`Reference ${order.reference} already used`);
      const record: DeliveryRecord<Order> = { order, result: { status: 'pending' } };
      records.set(order.reference, record);
      // Only the send waits for its timeout. Queries fail at once, so advancing the clock is fast.
      if (outcomeSettings.getOutcome(getTarget(order)) === 'timeout') await once(signal, 'abort');
      return resolveRecord(record);
    },

    async queryPayment(reference) {
      const record = records.get(reference);
      return record ? resolveRecord(record) : { status: 'not_found' };
    },
  };
}
