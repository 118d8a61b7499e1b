export const onStoredByOtherTab = (listener) => {
  window.addEventListener('storage', ({ key, newValue }) => key !== null && listener(key, newValue));
  // A page that comes back by the Back button heard nothing while it was away.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) Object.entries(localStorage).forEach(([key, value]) => listener(key, value));
  });
};
