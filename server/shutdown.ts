import type { ServerDependencies } from './dependencies';
import type { HttpServer } from './http/httpServer';
import type { Scheduler } from './jobs';

/** The handlers stay installed, because npm forwards a signal that the terminal also sends. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Releases the long polls, finishes the requests and jobs in progress, then disconnects. */
export async function shutDownServer(
  { changeListener, database }: ServerDependencies,
  httpServer: HttpServer,
  scheduler?: Scheduler
): Promise<void> {
  await Promise.all([httpServer.close(), changeListener.close(), scheduler?.stop()]);
  await database.pool.end();
}
