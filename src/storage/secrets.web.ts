import AsyncStorage from '@react-native-async-storage/async-storage';

/** Browsers have no keychain, so this is the origin's own storage. */
export const secrets = { read: AsyncStorage.getItem, write: AsyncStorage.setItem, remove: AsyncStorage.removeItem };
