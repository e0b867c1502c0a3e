import { SECURE_STORE_KEY_PREFIX } from '@dev/app/device/secureStore';
import { type Switches, SWITCHES_STORAGE_KEY } from '@dev/app/switches';
import { fetchUser, type TestAccount } from '@test/support/testAccounts';

async function getSessionEntries({ api, token, device }: TestAccount) {
  const user = await fetchUser({ api });
  return {
    [`${SECURE_STORE_KEY_PREFIX}deviceKey`]: device.key,
    [`${SECURE_STORE_KEY_PREFIX}session`]: { accountId: user.id, token },
    // redux-persist serialises each field of a slice separately.
    session: { account: JSON.stringify(user) },
  };
}

/** The localStorage values of a phone on which `account` has signed in, or of a fresh install. */
export async function getInitialStorage(account: TestAccount | null, switches: Partial<Switches>) {
  return {
    // Notification banners would cover the header's buttons, so a test must ask for them.
    [SWITCHES_STORAGE_KEY]: { isNotificationsDenied: true, ...switches },
    ...(account && (await getSessionEntries(account))),
  };
}
