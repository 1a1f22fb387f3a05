import { useEffect } from 'react';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useLanguage } from '../../i18n/useLanguage';
import { useIsOffline } from '../useIsOffline';
import { useUpdateUserMutation } from './useUpdateUserMutation';

/** Saves the app language on the account. A change made offline is sent after reconnecting. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const savedLanguage = useCurrentUser().language;
  const isOffline = useIsOffline();
  const { mutate: updateUser } = useUpdateUserMutation();

  useEffect(() => {
    if (language !== savedLanguage && !isOffline) {
      updateUser({ language });
    }
  }, [language, savedLanguage, isOffline, updateUser]);
}
