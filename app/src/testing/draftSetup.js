import { AppError } from '@store-staff/core/errors';
import { SHIFT_REPORT } from '@/features/drafts/logic/kinds';
import { createStoredDrafts } from '@/features/drafts/logic/storedDrafts';

export const DATE = '2027-03-04';

/** The server's rules for one shift report, in memory and without waiting, so that a test orders every event. */
export const modelServer = () => {
  const server = { values: {}, revision: 0, status: 'draft' };

  const report = () => {
    const { readings, ...figures } = SHIFT_REPORT.bodyOf(server.values);
    return { ...figures, readings, version: String(server.revision), status: server.status };
  };
  const write = ({ version, ...body }, status) => {
    if (server.status !== 'draft')
      throw new AppError(server.status === 'locked' ? 'day_locked' : 'already_submitted');
    if (version !== String(server.revision)) throw new AppError('stale_version');
    const sent = Object.entries(SHIFT_REPORT.valuesOf(body)).filter(([, value]) => value !== undefined);
    Object.assign(server, {
      status,
      revision: server.revision + 1,
      values: { ...server.values, ...Object.fromEntries(sent) },
    });
    return report();
  };

  return Object.assign(server, {
    get: report,
    put: (body) => write(body, 'draft'),
    post: (body) => write(body, 'submitted'),
    /** A save from another phone. */
    type: (values) => server.put({ ...SHIFT_REPORT.bodyOf(values), version: String(server.revision) }),
  });
};

export const memoryStorage = (records = new Map()) => ({
  records,
  getAllKeys: async () => [...records.keys()],
  getItem: async (key) => records.get(key) ?? null,
  setItem: async (key, value) => void records.set(key, value),
  removeItem: async (key) => void records.delete(key),
});

/**
 * A phone whose requests go through `phone.carry(send, method)`, which a test replaces to lose or delay them.
 * After `restart()` the old app can neither store nor send.
 */
export const startPhone = async (server, storage = memoryStorage()) => {
  const phone = { storage, carry: async (send) => send() };
  let life = 0;

  phone.restart = async () => {
    const own = ++life;
    const whileAlive =
      (action) =>
      (...args) =>
        own === life ? action(...args) : new Promise(() => {});
    const call = (method) => whileAlive((_path, body) => phone.carry(() => server[method](body), method));
    phone.storedDrafts = createStoredDrafts({
      storage: { ...storage, setItem: whileAlive((...args) => storage.setItem(...args)) },
      keyPrefix: 'sam',
      api: { get: call('get'), put: call('put'), post: call('post') },
    });
    await phone.storedDrafts.ready;
    phone.live = phone.storedDrafts.open(SHIFT_REPORT, DATE);
  };
  phone.draft = () => phone.live.getState().draft;

  await phone.restart();
  return phone;
};
