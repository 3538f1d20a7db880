import * as SecureStore from 'expo-secure-store';
import type { Host } from './hostType';

const TOKEN = 'token';

export const host: Host = {
  supported: true,
  asksForServer: true,
  defaultServer: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  readToken: () => SecureStore.getItemAsync(TOKEN),
  writeToken: (token) =>
    token
      ? SecureStore.setItemAsync(TOKEN, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK })
      : SecureStore.deleteItemAsync(TOKEN),
  watchToken: () => undefined,
  keepData: () => undefined,
};
