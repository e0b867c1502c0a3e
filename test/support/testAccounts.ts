import { randomInt, randomUUID } from 'node:crypto';
import { type ApiClient, createApiClient, getSuccessBody } from './apiClient';

export const TEST_PASSWORD = 'correct horse 7';
export const TEST_PIN = '4821';
export const WRONG_PIN = '0000';

let nextSubscriberNumber = randomInt(10_000_000, 90_000_000);

export function generatePhone(): string {
  return `+88013${nextSubscriberNumber++}`;
}

export function generateDevice(label = 'Test phone') {
  return { key: randomUUID(), label };
}

/** By default, registers a new number on a new device. */
export function sendRegistration(api: ApiClient, fields: object = {}, headers = {}) {
  const defaults = { phone: generatePhone(), name: 'Rahim', password: TEST_PASSWORD };
  return api.post('/auth/register', { ...defaults, device: generateDevice(), ...fields }, headers);
}

export async function getLatestCode(serverUrl: string, phone: string): Promise<string> {
  const path = `/dev/sms?phone=${encodeURIComponent(phone)}`;
  const { items } = await getSuccessBody(createApiClient(serverUrl).get(path));
  return items[0].code;
}

async function verifyChallenge(serverUrl: string, phone: string, challengeId: string) {
  const code = await getLatestCode(serverUrl, phone);
  return getSuccessBody(createApiClient(serverUrl).post('/auth/otp/verify', { challengeId, code }));
}

export interface AccountOptions {
  phone?: string;
  name?: string;
  password?: string;
  /** Null leaves the account without a PIN. */
  pin?: string | null;
}

/** Registers an account over HTTP on a dev server and returns it signed in on one device. */
export async function createAccount(serverUrl: string, options: AccountOptions = {}) {
  const { phone = generatePhone(), name = 'Test User' } = options;
  const { password = TEST_PASSWORD, pin = TEST_PIN } = options;
  const device = generateDevice();
  const { challengeId } = await getSuccessBody(
    sendRegistration(createApiClient(serverUrl), { phone, name, password, device })
  );
  const { token, user } = await verifyChallenge(serverUrl, phone, challengeId);
  const api = createApiClient(serverUrl, token);
  if (pin !== null) await getSuccessBody(api.post('/auth/pin', { password, pin }));
  return { userId: user.id, phone, name, password, pin, device, token, api };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** Returns the account with a new session on `device`, after verifying a code if one is required. */
export async function signIn(
  serverUrl: string,
  account: TestAccount,
  device = account.device
): Promise<TestAccount> {
  const { phone, password } = account;
  const login = await getSuccessBody(
    createApiClient(serverUrl).post('/auth/login', { phone, password, device })
  );
  const { token } = login.token
    ? login
    : await verifyChallenge(serverUrl, phone, login.challengeId);
  return { ...account, device, token, api: createApiClient(serverUrl, token) };
}

export function fetchUser({ api }: Pick<TestAccount, 'api'>) {
  return getSuccessBody(api.get('/account'));
}

export function requestDeletion(account: TestAccount, pin = account.pin) {
  return account.api.post('/account/deletion-request', { pin });
}
