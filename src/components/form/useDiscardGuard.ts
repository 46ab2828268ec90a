import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useSystemBack } from '@/hooks/useSystemBack';
import { commonStrings } from '@/i18n/en/common';

import { goBack } from '../Header';
import { askToConfirm } from '../overlay/dialogs';

export function askToDiscard(): Promise<boolean> {
  const { t } = commonStrings;
  return askToConfirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    danger: true,
  });
}

/** Asks before a screen with unsaved text is left. Call the result after a save, to leave without the question. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    // `dispatch` would name this screen as the source, and an outer stack ignores a source that it doesn't hold.
    if (released.current || (await askToDiscard())) navigation.dispatch({ source: undefined, ...data.action });
  });

  // A phone's Back goes through the guard above by itself. A browser's has to be made to.
  useSystemBack(unsaved && Platform.OS === 'web', () => goBack());

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const warn = (event: Event): void => {
      if (!released.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
}
