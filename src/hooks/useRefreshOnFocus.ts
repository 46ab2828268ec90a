import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

/** Refetches when the member comes back to the screen. The first visit has its own fetch. */
export function useRefreshOnFocus(refetch: () => unknown): void {
  const latest = useRef(refetch);
  const wasLeft = useRef(false);
  useEffect(() => {
    latest.current = refetch;
  });
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current) latest.current();
      return () => {
        wasLeft.current = true;
      };
    }, []),
  );
}
