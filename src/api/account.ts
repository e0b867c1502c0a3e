import type { DeviceList, ProfileUpdate, SupportContact, User } from '@domain/contracts/accounts';
import type { Credential } from '@domain/contracts/credentials';
import { apiClient, getJson, postJson } from './client';

export const fetchAccount = (signal: AbortSignal) => getJson<User>('/account', { signal });

export async function updateProfile(update: ProfileUpdate): Promise<User> {
  return (await apiClient.patch<User>('/account', update)).data;
}

export const requestDeletion = (credential: Credential) =>
  postJson<User>('/account/deletion-request', credential);

export const fetchDevices = () => getJson<DeviceList>('/devices');

export async function removeDevice(deviceId: string): Promise<void> {
  await apiClient.delete(`/devices/${deviceId}`);
}

export const fetchSupportContact = () => getJson<SupportContact>('/support-contact');
