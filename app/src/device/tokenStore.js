import * as SecureStore from 'expo-secure-store';

const KEY = 'session-tokens';
// A refresh may finish just after the screen locks, and tokens must not follow a backup to a new phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The keystore of a cheap phone is too slow to ask at every request.
let current = null;

/** `{ userId, accessToken, refreshToken }`, or null. Valid once `loadTokens` has resolved. */
export const readTokens = () => current;

export const loadTokens = async () => {
  current = JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
  return current;
};

export const saveTokens = async (tokens) => {
  current = tokens;
  await SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
};

export const clearTokens = async () => {
  current = null;
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
};

// A phone runs one copy of the app, so nothing else holds or changes its tokens.
export const withTokenLock = (task) => task();
export const onTokensChangedElsewhere = () => {};
