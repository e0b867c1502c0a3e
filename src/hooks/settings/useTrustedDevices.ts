import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchDevices, removeDevice } from '@/api/account';
import type { TrustedDevice } from '@domain/contracts/accounts';
import { useAppRuntime } from '../useAppRuntime';

const DEVICES_QUERY_KEY = ['devices'];

export function useTrustedDevices() {
  return useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: fetchDevices, staleTime: 0 });
}

export function useRemoveDevice() {
  const queryClient = useQueryClient();
  const { clearSession } = useAppRuntime().sessionManager;

  return useMutation({
    async mutationFn({ id, current }: TrustedDevice) {
      await removeDevice(id);
      if (current) await clearSession({ wasRevoked: false });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
  });
}
