import { randomUUID } from 'expo-crypto';
import type { Device } from '@/services/device/types';
import { createSecureValue } from '@/storage/secureValue';
import { type DeviceIdentity, MAX_DEVICE_LABEL_LENGTH } from '@domain/contracts/auth';
import { idSchema } from '@domain/contracts/common';

/** The key outlives sign-out. If it is lost, the server sees a new device and asks for a code. */
export async function getDeviceIdentity({ secureStore, label }: Device): Promise<DeviceIdentity> {
  const storedKey = createSecureValue(secureStore, 'deviceKey', idSchema);
  let key = await storedKey.read();
  if (key === null) {
    key = randomUUID();
    await storedKey.write(key);
  }
  return { key, label: label.slice(0, MAX_DEVICE_LABEL_LENGTH) };
}
