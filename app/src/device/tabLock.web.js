// A write to localStorage reaches other tabs a moment late, and a released lock could overtake it.
const HANDOVER_MS = 250;

export const withTabLock = (name, task) => {
  // Browsers offer locks only to HTTPS and loopback pages, which leaves out a demo on a local network.
  if (!navigator.locks) return task();
  return new Promise((resolve, reject) => {
    navigator.locks.request(name, async () => {
      await task().then(resolve, reject);
      await new Promise((release) => setTimeout(release, HANDOVER_MS));
    });
  });
};
