import { requireNativeModule } from 'expo';
import type { BootClock } from '../types';

/** From `modules/boot-clock`: `performance.now` and expo-device's uptime pause during sleep. */
export const bootClock: BootClock = {
  getElapsedMs: () => requireNativeModule<BootClock>('BootClock').getElapsedMs(),
};
