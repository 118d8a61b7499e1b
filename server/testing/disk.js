import fsPromises from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

/** Makes every disk report this much room, until test `t` ends or the function that it gives is called. */
export const mockFreeSpace = (t, freeBytes) => {
  const { mock } = t.mock.method(fsPromises, 'statfs', async () => ({ bavail: freeBytes, bsize: 1 }));
  syncBuiltinESMExports();
  const makeRoom = () => {
    mock.restore();
    syncBuiltinESMExports();
  };
  t.after(makeRoom);
  return makeRoom;
};
