import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { QueryClient } from '@tanstack/react-query';
import { requestDeletion } from '@test/support/testAccounts';
import { beforeEach, expect, test, vi } from 'vitest';
import { fetchDevices } from '@/api/account';
import { configureApiClient } from '@/api/client';
import { createOfflineCredentials } from '@/security/offlineCredentials';
import { createSessionManager } from '@/services/session/sessionManager';
import { createSignOutCleanup } from '@/services/session/signOutCleanup';
import { LedgerDatabase } from '@/storage/ledger/LedgerDatabase';
import { createReplicaFiles } from '@/storage/ledger/replicaFiles';
import { ledgerQueueSlice } from '@/store/ledgerQueueSlice';
import { createAppStore, waitForRehydration } from '@/store/store';
import { paymentStarted } from '@/store/unresolvedPaymentsSlice';
import { createLibsqlDriver } from '@test/support/ledger/libsqlDriver';
import { createMemoryStorage } from '@test/support/ledger/memoryStorage';
import { OFFLINE, ONLINE } from '@test/support/ledger/SimulatedPhone';
import { openTestPhone } from '@test/support/ledger/testPhone';
import { FAST_HASHING, setUpTestServer } from '@test/support/setUpTestServer';
import { runSupportCommand } from '../support/runSupportCommand';

const server = setUpTestServer(FAST_HASHING);
let account;
let asyncStorageValues;
let secureStoreValues;
let replicaFiles;

beforeEach(async () => {
  account = await server.createAccount();
  asyncStorageValues = new Map();
  secureStoreValues = new Map();
  replicaFiles = { deleteSyncedReplica: vi.fn().mockResolvedValue('deleted') };
});

/** Builds the app's session services on the saved storage, as a launch does. */
async function launchApp({ isOnline = true } = {}) {
  const { store, persistor } = createAppStore(createMemoryStorage(asyncStorageValues));
  await waitForRehydration({ persistor });
  const device = {
    secureStore: createMemoryStorage(secureStoreValues),
    bootClock: { getElapsedMs: () => Date.now() },
    crashReporter: { setUserId: vi.fn(), reportError: vi.fn() },
    documents: { deleteOutputFiles: vi.fn() },
  };
  const offlineCredentials = createOfflineCredentials(device.secureStore, randomUUID);
  const signOutCleanup = createSignOutCleanup({ device, store, replicaFiles });
  const services = { device, store, offlineCredentials, signOutCleanup };
  const sessionManager = createSessionManager({ ...services, queryClient: new QueryClient() });
  configureApiClient({
    // axios fails an unsupported protocol without a response, like a network error.
    apiUrl: isOnline ? server.url : 'offline://',
    getToken: sessionManager.getToken,
    getLanguage: () => 'en',
    onServerReached: vi.fn(),
    onTransientError: vi.fn(),
    onUnauthorized: vi.fn(),
  });
  const runPendingTasks = vi.spyOn(signOutCleanup, 'runPendingTasks');

  async function waitUntilIdle() {
    await Promise.all(runPendingTasks.mock.results.map(({ value }) => value));
    await persistor.flush();
  }

  await sessionManager.restoreSession();
  await waitUntilIdle();
  return {
    ...services,
    sessionManager,
    async signIn({ api, token, password } = account) {
      const { body: user } = await api.get('/account');
      await sessionManager.startSession({ token, user }, { password });
      await waitUntilIdle();
    },
    async signOut() {
      await sessionManager.signOut();
      await waitUntilIdle();
    },
  };
}

async function launchSignedOutApp(launchOptions?) {
  const app = await launchApp(launchOptions);
  await app.signIn();
  await app.signOut();
  return app;
}

/** Lets the app handle the 401 of a request sent with `token`. */
async function sendRejectedToken(token) {
  const app = await launchApp();
  await app.signIn({ ...account, token });
  await fetchDevices().catch(app.sessionManager.handleUnauthorized);
  return app;
}

async function signOutWithUnsyncedData() {
  const app = await launchApp();
  await app.signIn();
  const accountId = account.userId;
  const changes = [{ kind: 'customer', record: { id: randomUUID(), name: 'Rahim' } }];
  app.store.dispatch(
    ledgerQueueSlice.actions.changesQueued({ accountId, changes, resolvedIds: [] })
  );
  app.store.dispatch(paymentStarted({ accountId, target: '+8801712345678' }));
  await app.signOut();
}

/** Gives the app a real replica whose resend to a restored server is incomplete. */
async function createReplicaDuringResend() {
  const phone = await openTestPhone(account);
  await runSupportCommand(server, 'new-sync-epoch');
  phone.network = vi.fn(OFFLINE).mockImplementationOnce(ONLINE);
  await phone.ledger.syncNow();
  await phone.ledger.close();
  const driver = createLibsqlDriver(phone.directory);
  replicaFiles = createReplicaFiles(driver);
  return { driver, getFileNames: () => readdirSync(phone.directory).join() };
}

const completeDeletion = () => runSupportCommand(server, 'complete-deletion', account.phone);
const getStoredText = (values) => [...values.values()].join();

test('an offline sign-out is revoked at the next online launch', async () => {
  await launchSignedOutApp({ isOnline: false });
  expect((await account.api.get('/account')).status).toBe(200);
  await launchApp();
  expect((await account.api.get('/account')).status).toBe(401);
});

test('a pending revocation does not end a later session of the account', async () => {
  const app = await launchSignedOutApp({ isOnline: false });
  const laterSession = await server.signIn(account);
  await app.signIn(laterSession);
  await launchApp();
  expect((await laterSession.api.get('/account')).status).toBe(200);
});

test('a token that the server has already revoked leaves the secure store', async () => {
  await launchSignedOutApp({ isOnline: false });
  await runSupportCommand(server, 'remove-devices', account.phone);
  await launchApp();
  expect(getStoredText(secureStoreValues)).not.toContain(account.token);
});

test('a failed deletion of the replica is retried until it succeeds', async () => {
  const { deleteSyncedReplica } = replicaFiles;
  deleteSyncedReplica.mockRejectedValueOnce(new Error('Disk I/O error'));
  await launchSignedOutApp();
  await launchApp();
  await launchApp();
  expect(deleteSyncedReplica.mock.calls).toEqual([[account.userId], [account.userId]]);
});

test('a PIN that the server accepts after sign-out is not cached', async () => {
  const { sessionManager, offlineCredentials } = await launchSignedOutApp();
  const saveCredential = vi.spyOn(offlineCredentials, 'saveCredential');
  sessionManager.cacheCredential({ pin: account.pin }, { id: account.userId });
  expect(saveCredential).not.toHaveBeenCalled();
});

test('unsynced data is kept while the account exists', async () => {
  await signOutWithUnsyncedData();
  await launchApp();
  expect(getStoredText(asyncStorageValues)).toContain('Rahim');
});

test('unsynced data is erased after support deletes the account', async () => {
  await requestDeletion(account);
  await signOutWithUnsyncedData();
  await completeDeletion();
  await launchApp();
  expect(getStoredText(asyncStorageValues)).not.toMatch(/Rahim|1712345678/);
});

test('a corrupt queue leaves no copy that would outlive its account', async () => {
  await signOutWithUnsyncedData();
  asyncStorageValues.set('ledgerQueue', asyncStorageValues.get('ledgerQueue').slice(0, -1));
  await launchApp();
  expect(getStoredText(asyncStorageValues)).not.toContain('Rahim');
});

test('a replica that a restored server needs is kept while the account exists', async () => {
  const { getFileNames } = await createReplicaDuringResend();
  await launchSignedOutApp();
  await launchApp();
  expect(getFileNames()).toContain(account.userId);
});

test('a revoked session deletes the replica', async () => {
  const { token } = await server.addDevice(account);
  await server.api.post('/auth/logout', { token });
  await sendRejectedToken(token);
  expect(replicaFiles.deleteSyncedReplica).toHaveBeenCalledWith(account.userId);
});

test('a session lost in a database restore signs out and retains the replica', async () => {
  const { store } = await sendRejectedToken('lost-in-a-restore');
  expect(store.getState().session).toMatchObject({
    account: null,
    orphanedReplicaIds: [],
    retainedReplicaIds: [account.userId],
  });
});

test('a retained replica is erased when the deletion ends the session', async () => {
  const { getFileNames } = await createReplicaDuringResend();
  const app = await launchApp();
  await app.signIn();
  await requestDeletion(account);
  await completeDeletion();
  await app.signOut();
  expect(getFileNames()).toBe('');
});

test("a retained replica is erased when the number's new account signs in", async () => {
  const { driver, getFileNames } = await createReplicaDuringResend();
  await requestDeletion(account);
  const app = await launchSignedOutApp();
  await completeDeletion();
  const newAccount = await server.createAccount({ phone: account.phone });
  const newReplica = new LedgerDatabase(driver, newAccount.userId, async () => undefined);
  await newReplica.open();
  await app.signIn(newAccount);
  await newReplica.close();
  expect(getFileNames()).toBe(`ledger-${newAccount.userId}.db`);
});
