import { watchInstallPrompt } from './browser/installing';
import { watchVersions } from './browser/versions';

export const startWebApp = () => {
  watchInstallPrompt();
  // Live reload has no worker, and browsers allow none over plain HTTP.
  if (!__DEV__ && navigator.serviceWorker) window.addEventListener('load', watchVersions);
};
