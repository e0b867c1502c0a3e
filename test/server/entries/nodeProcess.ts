import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

const OUTPUT_TIMEOUT_MS = 90_000;

/** Starts Node with `nodeArguments`, and stops it when the calling test finishes. */
export function startNodeProcess(nodeArguments, environment, cwd?) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function stopProcess() {
    child.kill('SIGTERM');
    return exit;
  }

  /** Returns the first capture group of `pattern`. */
  async function waitForOutput(pattern) {
    await vi.waitUntil(() => pattern.test(output) || child.exitCode !== null, OUTPUT_TIMEOUT_MS);
    const match = pattern.exec(output);
    if (!match) throw new Error(`The process exited before printing ${pattern}:\n${output}`);
    return match[1];
  }

  onTestFinished(stopProcess);
  return { exit, stop: stopProcess, waitForOutput };
}
