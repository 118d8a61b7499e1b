import { withTabLock } from './tabLock';

const KEY = 'session-tokens';

// Never cached: another tab may have rotated the tokens a moment ago.
export const readTokens = () => JSON.parse(localStorage.getItem(KEY));

export const loadTokens = async () => readTokens();

export const saveTokens = async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens));

export const clearTokens = async () => localStorage.removeItem(KEY);

export const withTokenLock = (task) => withTabLock(KEY, task);

export const onTokensChangedElsewhere = (listener) =>
  window.addEventListener('storage', (event) => (event.key === KEY || event.key === null) && listener());
