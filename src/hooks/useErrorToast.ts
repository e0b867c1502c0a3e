import { useToast } from '@/components/ui';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows the localised message for any thrown value in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ message: getErrorMessage(error), isError: true });
}
