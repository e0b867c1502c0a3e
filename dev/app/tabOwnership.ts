const LOCK_NAME = 'doel-khata-active-tab';
const INACTIVE_QUERY = '?inactive';

let ownership: Promise<void> | undefined;

export function isInactiveTab(): boolean {
  return location.search === INACTIVE_QUERY;
}

/**
 * Resolves once no other tab runs the app, since only one can open the SQLite database. The
 * previous owner navigates away, which closes its database worker and releases the lock.
 */
export function acquireTabOwnership(): Promise<void> {
  // Fast Refresh calls this again, and the tab must not take over from itself.
  ownership ??= requestOwnership();
  return ownership;
}

function requestOwnership(): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.onmessage = () => location.replace(INACTIVE_QUERY);
  channel.postMessage('release');

  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles, which is for the life of the page.
      return new Promise(() => undefined);
    });
  });
}
