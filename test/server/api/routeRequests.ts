import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@domain/duration';
import { generateDevice, generatePhone } from '@test/support/testAccounts';
import { generateBillAccount } from '@test/support/testPayments';
import { NEW_PASSWORD, verifyReset } from '../accounts/accountRequests';

// A valid request for every route: `{ params, query, headers, body }`, built from a populated
// account and the server. routeCoverage.test.ts fails until a new route is added here.

const buildEmptyRequest = () => ({});
const buildPayment = (body) => ({ headers: { 'idempotency-key': randomUUID() }, body });
const buildPayee = () => ({
  kind: 'recharge',
  target: generatePhone(),
  operatorOrBiller: 'robi',
  nickname: 'Amma',
});

async function startChallenge(server, path, body) {
  const { challengeId } = (await server.api.post(path, body)).body;
  server.clock.advance(MINUTE_MS);
  return { challengeId, code: server.sms.getLatestCode(body.phone) };
}

async function buildSignInChallenge({ phone, password }, server) {
  return {
    body: await startChallenge(server, '/auth/login', {
      phone,
      password,
      device: generateDevice(),
    }),
  };
}

export const PUBLIC_REQUESTS = {
  'GET /health': buildEmptyRequest,
  'GET /support-contact': buildEmptyRequest,
  'POST /auth/phone-check': ({ phone }) => ({ body: { phone } }),
  'POST /auth/register': ({ password, device }) => ({
    body: { phone: generatePhone(), name: 'Rahim', password, device },
  }),
  'POST /auth/login': ({ phone, password, device }) => ({ body: { phone, password, device } }),
  'POST /auth/otp/send': buildSignInChallenge,
  'POST /auth/otp/verify': buildSignInChallenge,
  'POST /auth/renew': ({ token, device, pin }) => ({ body: { token, device, pin } }),
  'POST /auth/logout': ({ token }) => ({ body: { token } }),
  'POST /auth/deletion-check': ({ userId }) => ({ body: { accountId: userId } }),
  'POST /auth/password-reset': ({ phone, device }) => ({ body: { phone, device } }),
  'POST /auth/password-reset/verify': async ({ phone, device }, server) => ({
    body: await startChallenge(server, '/auth/password-reset', { phone, device }),
  }),
  'POST /auth/password-reset/complete': async (account, server) => {
    const { resetToken } = await verifyReset(server, account);
    return { body: { resetToken, newPassword: NEW_PASSWORD, pin: account.pin } };
  },
  'POST /callbacks/{provider}': ({ recharge }, server) => {
    const { headers, body } = server.paymentStandIns.createCallbackRequest(recharge.reference);
    return { params: { provider: 'airtime' }, headers, rawBody: body };
  },
};

export const PRIVATE_REQUESTS = {
  'POST /auth/unlock': ({ pin }) => ({ body: { pin } }),
  'POST /auth/pin': ({ password, pin }) => ({ body: { password, pin } }),
  'POST /auth/password': ({ password }) => ({ body: { password, newPassword: NEW_PASSWORD } }),
  'GET /account': buildEmptyRequest,
  'PATCH /account': () => ({ body: { name: 'Karim' } }),
  'POST /account/deletion-request': ({ pin }) => ({ body: { pin } }),
  'PUT /account/push-token': () => ({ body: { pushToken: randomUUID() } }),
  'GET /devices': buildEmptyRequest,
  'DELETE /devices/{id}': ({ secondDevice }) => ({ params: { id: secondDevice.id } }),

  'GET /changes': buildEmptyRequest,
  'GET /notifications': buildEmptyRequest,
  'GET /notifications/unread-count': buildEmptyRequest,
  'POST /notifications/read-all': buildEmptyRequest,
  'POST /notifications/{id}/read': ({ notification }) => ({ params: { id: notification.id } }),

  'POST /sync/ledger': ({ customer, entry }, { clock }) => {
    const edit = { note: 'Edited', updatedAt: clock.now().toISOString() };
    const customers = [
      { ...customer, ...edit, name: 'Karim', phone: null, promisedDate: null, seenBalance: 0 },
    ];
    return {
      body: { cursor: null, customers, entries: [{ ...entry, ...edit, transactionId: null }] },
    };
  },

  'GET /operators': buildEmptyRequest,
  'GET /billers': buildEmptyRequest,
  'POST /wallet/topups': () => buildPayment({ amount: 100_00 }),
  'POST /recharges': ({ pin, customer }) =>
    buildPayment({
      phone: generatePhone(),
      operator: 'robi',
      amount: 20_00,
      pin,
      customerId: customer.id,
    }),
  'POST /bills/fetch': () => ({ body: { biller: 'desco-postpaid', account: '12345678' } }),
  'POST /bills': ({ pin, customer }) =>
    buildPayment({
      biller: 'link3',
      account: generateBillAccount(),
      amount: 100_00,
      pin,
      customerId: customer.id,
    }),
  'POST /payments/resolve': ({ rechargeKey }) => ({ body: { idempotencyKey: rechargeKey } }),

  'GET /history': buildEmptyRequest,
  'GET /history/totals': buildEmptyRequest,
  'GET /reports/spending': ({ entry }) => ({ query: { from: entry.date, to: entry.date } }),
  'GET /transactions': ({ recharge }) => ({ query: { search: recharge.reference } }),
  'GET /transactions/{id}': ({ recharge }) => ({ params: { id: recharge.id } }),
  'POST /transactions/{id}/refresh': ({ recharge }) => ({ params: { id: recharge.id } }),

  'GET /payees': buildEmptyRequest,
  'POST /payees': () => ({ body: buildPayee() }),
  'PUT /payees/{id}': ({ payee }) => ({ params: { id: payee.id }, body: buildPayee() }),
  'DELETE /payees/{id}': ({ payee }) => ({ params: { id: payee.id } }),
  'GET /recent-numbers': buildEmptyRequest,
};

export const ROUTE_REQUESTS = { ...PUBLIC_REQUESTS, ...PRIVATE_REQUESTS };
