import { type ChangesResponse, LONG_POLL_TIMEOUT_MS } from '@domain/contracts/changes';
import { authenticateSession, type Session } from '../accounts/authentication';
import type { ServerDependencies } from '../dependencies';
import { readChanges } from './changeLog';

/** Resolves on a change, a timeout, a disconnect or shutdown. Holds no connection while waiting. */
export async function waitForChanges(
  dependencies: ServerDependencies,
  session: Session,
  cursor: string | undefined,
  requestSignal: AbortSignal
): Promise<ChangesResponse> {
  const { changeListener } = dependencies;
  let resolveWake: (() => void) | undefined;
  let hasEnded = false;
  function endPoll(): void {
    hasEnded = true;
    resolveWake?.();
  }

  const timeout = setTimeout(endPoll, LONG_POLL_TIMEOUT_MS);
  requestSignal.addEventListener('abort', endPoll);
  const unsubscribe = changeListener.subscribe(session.userId, () => resolveWake?.());
  try {
    for (;;) {
      // Created before the read, so that a commit during the read still wakes this poll.
      const nextWake = new Promise<void>((resolve) => (resolveWake = resolve));
      const changes = await readChanges(dependencies, session, cursor);
      if (changes.topics.length > 0 || hasEnded || changeListener.isClosed()) return changes;

      await nextWake;
      // At shutdown every poll wakes simultaneously, so each responds without another query.
      if (changeListener.isClosed() || requestSignal.aborted) return changes;
      await authenticateSession(dependencies, session.tokenHash);
    }
  } finally {
    clearTimeout(timeout);
    unsubscribe();
  }
}
