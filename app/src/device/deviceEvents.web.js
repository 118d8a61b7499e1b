// netinfo's web side misses Chromium's online and offline events.
export const watchNetwork = (listener) => {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
};

export const watchForeground = (listener) =>
  document.addEventListener('visibilitychange', () => listener(document.visibilityState === 'visible'));
