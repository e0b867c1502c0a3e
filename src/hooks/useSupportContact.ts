import { useQuery } from '@tanstack/react-query';
import { fetchSupportContact } from '@/api/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { supportContactLoaded } from '@/store/settingsSlice';
import type { SupportContact } from '@domain/contracts/accounts';
import { HOUR_MS } from '@domain/duration';

/** Saved on the phone, because users also need support when the server cannot be reached. */
export function useSupportContact(): SupportContact | null {
  const dispatch = useAppDispatch();
  useQuery({
    queryKey: ['supportContact'],
    staleTime: HOUR_MS,
    async queryFn() {
      const contact = await fetchSupportContact();
      dispatch(supportContactLoaded(contact));
      return contact;
    },
  });
  return useAppSelector((state) => state.settings.supportContact);
}
