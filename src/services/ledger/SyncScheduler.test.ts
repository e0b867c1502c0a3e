import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@domain/duration';
import { ApiError } from '@/api/errors/ApiError';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('calls made during a sync share one further sync', async () => {
  const runSync = vi.fn(async () => undefined);
  const scheduler = new SyncScheduler(runSync, vi.fn());

  await Promise.all([scheduler.syncNow(), scheduler.syncNow(), scheduler.syncNow()]);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('the delay between retries doubles up to a minute', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const attemptSeconds: number[] = [];
  const scheduler = new SyncScheduler(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new ApiError('network_error');
  }, vi.fn());

  scheduler.start();
  await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('the sync after a timeout gets a longer one', async () => {
  const runSync = vi.fn().mockRejectedValueOnce(new ApiError('timeout'));
  const scheduler = new SyncScheduler(runSync, vi.fn());

  for (let index = 0; index < 3; index++) await scheduler.syncNow();

  expect(runSync.mock.calls.map(([{ timeoutMs }]) => timeoutMs)).toEqual([
    undefined,
    MINUTE_MS,
    undefined,
  ]);
});

test('stop cancels the retries', async () => {
  const runSync = vi.fn().mockRejectedValue(new ApiError('network_error'));
  const scheduler = new SyncScheduler(runSync, vi.fn());

  scheduler.start();
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
});
