import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Small values kept in the Keychain or Keystore. */
export const secrets = { read: getItemAsync, write: setItemAsync, remove: deleteItemAsync };
