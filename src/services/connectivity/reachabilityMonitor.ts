import { SECOND_MS } from '@domain/duration';

const MIN_PROBE_INTERVAL_MS = SECOND_MS;
const MAX_PROBE_INTERVAL_MS = 10 * SECOND_MS;

interface ReachabilityMonitorOptions {
  probeServer: () => Promise<boolean>;
  onChange: (isReachable: boolean) => void;
}

export interface ReachabilityMonitor {
  reportServerReached(): void;
  reportRequestFailure(): void;
  reportNetworkChange(): void;
  stop(): void;
}

/**
 * Decides whether the app is online. Only a failed probe of the server means offline: a failed
 * request or a report from the operating system, which can be wrong, just starts a probe.
 */
export function createReachabilityMonitor({
  probeServer,
  onChange,
}: ReachabilityMonitorOptions): ReachabilityMonitor {
  let activeProbe: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;

  function cancelProbes() {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
    activeProbe = null;
  }

  async function runProbe(retryDelayMs = MIN_PROBE_INTERVAL_MS) {
    cancelProbes();
    const probe = probeServer();
    activeProbe = probe;
    const isReachable = await probe;
    if (activeProbe !== probe) return;

    activeProbe = null;
    if (!isReachable) {
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_PROBE_INTERVAL_MS);
      retryTimer = setTimeout(() => void runProbe(nextDelayMs), retryDelayMs);
    }
    onChange(isReachable);
  }

  return {
    reportServerReached() {
      cancelProbes();
      onChange(true);
    },
    reportRequestFailure() {
      if (activeProbe === null && retryTimer === null) void runProbe();
    },
    reportNetworkChange: () => void runProbe(),
    stop: cancelProbes,
  };
}
