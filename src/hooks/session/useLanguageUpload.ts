import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { updateProfile } from '@/api/account';
import { useLanguage } from '@/i18n/useLanguage';
import type { Language } from '@domain/language';
import { useAccount } from '../useAccount';
import { useAccountCache } from '../useAccountCache';
import { useIsOnline } from '../useIsOnline';

/** Tells the server which language to use for SMS and push messages. */
export function useLanguageUpload(): void {
  const account = useAccount();
  const appLanguage = useLanguage();
  const isOnline = useIsOnline();
  const { refreshAccount } = useAccountCache();
  const { mutate, isPending } = useMutation({
    mutationFn: updateProfile,
    onSuccess: refreshAccount,
    scope: { id: 'languageUpload' },
  });

  // Not triggered by `account.language`: two phones with different languages would loop.
  const uploadLanguage = useEffectEvent((language: Language) => {
    if (language !== account.language || isPending) mutate({ language });
  });

  useEffect(() => {
    if (isOnline) uploadLanguage(appLanguage);
  }, [appLanguage, isOnline]);
}
