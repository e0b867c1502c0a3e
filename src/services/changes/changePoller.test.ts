import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createChangePoller } from './changePoller';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** After `responses`, each poll stays open. */
function setUpPoller(responses = []) {
  const fetchChanges = vi.fn(async () => responses.shift() ?? new Promise(() => undefined));
  const onChange = vi.fn();
  return { fetchChanges, onChange, ...createChangePoller({ fetchChanges, onChange }) };
}

test('only responses with topics are reported', async () => {
  const { onChange, startPolling } = setUpPoller([
    { cursor: 'a', topics: [] },
    { cursor: 'b', topics: ['wallet'] },
  ]);
  startPolling();
  await vi.runAllTimersAsync();
  expect(onChange.mock.calls).toEqual([[['wallet']]]);
});

test('a restart resumes from the last cursor', async () => {
  const { fetchChanges, startPolling } = setUpPoller([{ cursor: 'a', topics: [] }]);
  const stopPolling = startPolling();
  await vi.runAllTimersAsync();
  stopPolling();
  startPolling();
  expect(fetchChanges.mock.calls.map(([cursor]) => cursor)).toEqual([undefined, 'a', 'a']);
});

test('a response that arrives after the stop is discarded', async () => {
  const { fetchChanges, onChange, startPolling } = setUpPoller([
    { cursor: 'a', topics: ['wallet'] },
  ]);
  const stopPolling = startPolling();
  stopPolling();
  await vi.runAllTimersAsync();
  expect(onChange).not.toHaveBeenCalled();
  expect(fetchChanges).toHaveBeenCalledOnce();
});

test('the retry delay doubles up to 30 seconds', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const { fetchChanges, startPolling } = setUpPoller();
  const attemptSeconds = [];
  fetchChanges.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('network error');
  });
  startPolling();
  await vi.advanceTimersByTimeAsync(100_000);
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});
