import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createReachabilityMonitor } from './reachabilityMonitor';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createMonitor({ isServerUp }) {
  const probeServer = vi.fn().mockResolvedValue(isServerUp);
  const onChange = vi.fn();
  return { monitor: createReachabilityMonitor({ probeServer, onChange }), probeServer, onChange };
}

test('one failed request does not mean offline while the server responds', async () => {
  const { monitor, onChange } = createMonitor({ isServerUp: true });
  monitor.reportRequestFailure();
  await vi.advanceTimersByTimeAsync(0);
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('a failed probe means offline', async () => {
  const { monitor, onChange } = createMonitor({ isServerUp: false });
  monitor.reportRequestFailure();
  await vi.advanceTimersByTimeAsync(0);
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('detects within 10 s that the server is reachable after a long outage', async () => {
  const { monitor, probeServer, onChange } = createMonitor({ isServerUp: false });
  monitor.reportNetworkChange();
  await vi.advanceTimersByTimeAsync(600_000);
  probeServer.mockResolvedValue(true);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('failed requests while offline start no extra probes', async () => {
  const { monitor, probeServer } = createMonitor({ isServerUp: false });
  monitor.reportRequestFailure();
  monitor.reportRequestFailure();
  await vi.advanceTimersByTimeAsync(0);
  monitor.reportRequestFailure();
  expect(probeServer).toHaveBeenCalledTimes(1);
});

test('ignores a probe that fails after a newer response arrived', async () => {
  const { monitor, onChange } = createMonitor({ isServerUp: false });
  monitor.reportNetworkChange();
  monitor.reportServerReached();
  await vi.advanceTimersByTimeAsync(0);
  expect(onChange.mock.calls).toEqual([[true]]);
});
