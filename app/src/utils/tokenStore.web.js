const KEY = 'session-tokens';
// A write to localStorage reaches other tabs a moment late, and a released lock could overtake it.
const HANDOVER_MS = 250;

// Never cached: another tab may have rotated the tokens a moment ago.
export const readTokens = () => JSON.parse(localStorage.getItem(KEY));

export const loadTokens = async () => readTokens();

export const saveTokens = async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens));

export const clearTokens = async () => localStorage.removeItem(KEY);

export const withTokenLock = (task) => {
  // Browsers offer locks only to HTTPS and loopback pages, which leaves out a demo on a local network.
  if (!navigator.locks) return task();
  return new Promise((resolve, reject) => {
    navigator.locks.request(KEY, async () => {
      await task().then(resolve, reject);
      await new Promise((release) => setTimeout(release, HANDOVER_MS));
    });
  });
};

export const onTokensChangedElsewhere = (listener) =>
  window.addEventListener('storage', (event) => (event.key === KEY || event.key === null) && listener());
