/**
 * AsyncStorage for one launch of the app, over the phone's `disk`. Calls take effect in order, and the app can
 * be killed on either side of a write.
 */
export const createStorage = ({ random, scheduler, journal, odds }, phone, app) => {
  const { disk } = phone;
  let freeAtMs = 0;

  const queue = (run) =>
    new Promise((resolve, reject) => {
      freeAtMs =
        Math.max(freeAtMs, scheduler.elapsedMs()) + random.between(1, random.chance(0.05) ? 900 : 20);
      app.after(freeAtMs - scheduler.elapsedMs(), () => run(resolve, reject));
    });

  const write = (key, apply) =>
    queue((resolve, reject) => {
      if (random.chance(odds.kill)) return phone.kill('before a storage write');
      if (random.chance(odds.storageFailure)) {
        journal.count('fault: storage write failed');
        journal.note(`${phone.name}: cannot write ${key}`);
        phone.staleKeys.add(key);
        return reject(new Error('The disk is full'));
      }
      apply();
      phone.staleKeys.delete(key);
      return random.chance(odds.kill) ? phone.kill('after a storage write') : resolve();
    });

  return {
    getAllKeys: () => queue((resolve) => resolve([...disk.keys()])),
    getItem: (key) => queue((resolve) => resolve(disk.get(key) ?? null)),
    setItem: (key, text) => write(key, () => disk.set(key, text)),
    removeItem: (key) => write(key, () => disk.delete(key)),
  };
};
