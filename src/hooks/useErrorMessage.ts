import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errors/getErrorMessage';

/** Returns a function that gives the localised message for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(error, t), [t]);
}
