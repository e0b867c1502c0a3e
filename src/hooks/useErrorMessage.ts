import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errors/getErrorMessage';

/** Returns a function that words any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(error, t), [t]);
}
