import { useAppSelector } from '@/store/hooks';

export function useIsLocked(): boolean {
  return useAppSelector((state) => state.session.lockReason !== null);
}
