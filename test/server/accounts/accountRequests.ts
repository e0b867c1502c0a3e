export const WRONG_PASSWORD = 'wrong password 1';
export const NEW_PASSWORD = 'new password 9';

export function sendLogin(api, { phone, password, device }, overrides = {}) {
  return api.post('/auth/login', { phone, password, device, ...overrides });
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function listNotificationKinds(account) {
  return (await account.api.get('/notifications')).body.items.map(({ kind }) => kind);
}

export async function listEventTypes(server, { userId }) {
  const statement = 'select type from activity_events where user_id = $1 order by at';
  return (await server.queryRows(statement, [userId])).map(({ type }) => type);
}

/** Starts a password reset and verifies its code. Returns `resetToken` and `pinRequired`. */
export async function verifyReset(server, { phone, device }) {
  const { challengeId } = (await server.api.post('/auth/password-reset', { phone, device })).body;
  const code = server.sms.getLatestCode(phone);
  return (await server.api.post('/auth/password-reset/verify', { challengeId, code })).body;
}

export function completeReset(server, { resetToken }, pin?) {
  return server.api.post('/auth/password-reset/complete', {
    resetToken,
    newPassword: NEW_PASSWORD,
    pin,
  });
}
