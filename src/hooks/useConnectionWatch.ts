import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { send } from '@/api/client';

import { useOnline } from './useOnline';

const PROBE_MS = 3_000;

/** Any answer, or the lack of one, updates `useOnline`. */
function probe(): void {
  send({ url: '/health' }).catch(() => undefined);
}

/** Tells react-query when the app is in front and online, and looks for the server while it is away. */
export function useConnectionWatch(): void {
  const online = useOnline();

  useEffect(() => {
    const network = addNetworkStateListener(({ isConnected }) =>
      isConnected ? probe() : onlineManager.setOnline(false),
    );
    const app = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => [network, app].forEach((subscription) => subscription.remove());
  }, []);

  useEffect(() => {
    if (online) return;
    const timer = setInterval(probe, PROBE_MS);
    return () => clearInterval(timer);
  }, [online]);
}
