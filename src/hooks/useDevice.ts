import { use } from 'react';

import { DeviceContext } from '@/services/device/DeviceContext';
import type { Device } from '@/services/device/types';

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider.');
  return device;
}
