import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a test to signal the server while a request is in progress. */
const SMS_LATENCY_MS = 500;

async function rejectCall() {
  throw new Error('The production start-up tests make no payments');
}

export function createProviders({ logger }) {
  const commonMethods = { queryPayment: rejectCall, verifyCallback: rejectCall };
  const delivery = { ...commonMethods, notFoundFinalAfterMs: 60_000, sendPayment: rejectCall };
  return {
    sms: {
      async sendCode({ code }) {
        logger.info({ code }, 'Code sent');
        await sleep(SMS_LATENCY_MS);
      },
    },
    airtime: delivery,
    bills: { ...delivery, fetchBill: rejectCall },
    checkout: { ...commonMethods, unpaidFinalAfterMs: 60_000, createSession: rejectCall },
  };
}
