import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

/** Unsaved text, or null. It stays on the device through leaving the screen or the app, until sign-out. */
export function useNoteDraft(readingId: string): [string | null, (draft: string | null) => void] {
  const key = `local-plans.note-draft.${readingId}`;
  const [draft, setDraft] = useState<string | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(key).then((kept) => kept !== null && setDraft((typed) => typed ?? kept));
  }, [key]);

  function keep(text: string | null): void {
    setDraft(text);
    void (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
  }

  return [draft, keep];
}
