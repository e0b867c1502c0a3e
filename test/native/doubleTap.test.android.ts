import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useGuardedPress } from '@/components/ui/buttons/useGuardedPress';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('a button that is locked on mount', () => {
  async function countPressesAfterDelay(delayMs: number) {
    const onPress = jest.fn();
    const { result } = renderHook(() => useGuardedPress(onPress, true));
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    await act(async () => void result.current.handlePress());
    return onPress.mock.calls.length;
  }

  it('ignores the second tap of a double tap', async () => {
    expect(await countPressesAfterDelay(200)).toBe(0);
  });

  it('accepts a later tap', async () => {
    expect(await countPressesAfterDelay(400)).toBe(1);
  });
});
