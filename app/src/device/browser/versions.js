// Not workbox-window: it stops listening after the first update that it sees, even one whose download broke off.
import { create } from 'zustand';
import { watchForeground, watchNetwork } from '../deviceEvents';

const CHECK_EVERY_MS = 15 * 60_000;

let registration;

/** Stays true once another tab has taken the new version, since this page still runs the old one. */
export const useHasNewVersion = create(() => false);

const followWorkers = () => {
  if (registration.waiting && registration.active) useHasNewVersion.setState(true);
  registration.installing?.addEventListener('statechange', followWorkers);
};

const check = async () => {
  try {
    // Each time, since a first download that broke off leaves no registration.
    registration = await navigator.serviceWorker.register('/sw.js');
    registration.addEventListener('updatefound', followWorkers);
    followWorkers();
    await registration.update();
  } catch {
    // The server is out of reach, and the next check tries again.
  }
};

/** Stores the app on the phone and looks for newer versions. It never reloads the page. */
export const watchVersions = () => {
  watchNetwork((isOnline) => isOnline && check());
  watchForeground((isInFront) => isInFront && check());
  setInterval(check, CHECK_EVERY_MS);
};

/** Resolves once the next load of the page will get the new version. */
export const activateNewVersion = async () => {
  const { waiting } = registration;
  if (!waiting) return;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => waiting.addEventListener('statechange', resolve));
};
