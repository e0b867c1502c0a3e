import type { Device } from '@/services/device/types';
import { useAppRuntime } from './useAppRuntime';

export function useDevice(): Device {
  return useAppRuntime().device;
}
