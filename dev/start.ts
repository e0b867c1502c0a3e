import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const APP_PORT = process.env.APP_PORT || '8081';
const API_READY_LINE = /^API ready at (\S+)/;
const APP_READY_LINE = /Waiting on http/;
const APP_PORT_IN_USE_LINE = /Skipping dev server/;

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) if (!child.killed) child.kill();
}

/** Runs a Node script and echoes its output. When one child exits, the other is stopped. */
function startChild(args: string[], env: Record<string, string>, onLine: (line: string) => void) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  createInterface(child.stdout).on('line', (line) => {
    console.log(line);
    onLine(line);
  });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 1;
    stopChildren();
  });
}

function startApp(apiUrl: string): void {
  const hostMode = new URL(apiUrl).hostname === '127.0.0.1' ? '--localhost' : '--lan';
  startChild(
    [require.resolve('expo/bin/cli'), 'start', 'dev', hostMode, '--port', APP_PORT],
    { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    (line) => {
      if (APP_PORT_IN_USE_LINE.test(line)) {
        console.error(`Port ${APP_PORT} is in use: set APP_PORT to a free one.`);
      }
      if (!APP_READY_LINE.test(line)) return;
      console.log(
        `\nOpen http://localhost:${APP_PORT} (the first load builds the app). Ctrl-C stops it.\n`
      );
    }
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    process.exitCode ??= 0;
    stopChildren();
  });
}

// Metro starts only after the API, so that a database problem is the only message on screen.
startChild(['--import', 'tsx', 'dev/server/main.ts', ...process.argv.slice(2)], {}, (line) => {
  const apiUrl = API_READY_LINE.exec(line)?.[1];
  if (apiUrl && process.exitCode === undefined) startApp(apiUrl);
});
