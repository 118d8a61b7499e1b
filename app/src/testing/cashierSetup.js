import { createCashier } from '@/features/payout/cashier';

export const KEY = 'attempt';
export const DANA = { customerId: 'dana', type: 'normal', amountCents: 4000 };
export const ANA = { customerId: 'ana', type: 'bonus', amountCents: 1000 };
export const SHOWN = { amountCents: 4000 };

const refusal = (status, code) => Object.assign(new Error(code), { status, code });
export const fail = (status, code) => () => Promise.reject(refusal(status, code));
export const cut = fail(0, 'no_connection');
export const loseReply = (deliver) => deliver().then(cut);
export const never = () => new Promise(() => {});
export const nextTick = () => new Promise((resolve) => setImmediate(resolve));

/** A phone's storage and the server's rule for ids. `faults` queues what happens to the next calls. */
export const setUpCashier = () => {
  const ids = new Map();
  const stored = new Map();
  const calls = [];
  const faults = { create: [], settle: [], getItem: [], setItem: [], removeItem: [] };
  let lastId = 0;

  const faulty =
    (name, work) =>
    (...args) => {
      calls.push(name);
      const deliver = async () => work(...args);
      return faults[name].shift()?.(deliver) ?? deliver();
    };

  const api = {
    create: faulty('create', (body) => {
      if (!ids.has(body.clientRequestId))
        ids.set(body.clientRequestId, { ...body, id: `for-${body.clientRequestId}` });
      return ids.get(body.clientRequestId) ?? Promise.reject(refusal(409, 'request_retired'));
    }),
    settle: faulty('settle', (id) => {
      if (!ids.has(id)) ids.set(id, null);
      return { cashout: ids.get(id) };
    }),
  };
  const storage = {
    getItem: faulty('getItem', (key) => stored.get(key) ?? null),
    setItem: faulty('setItem', (key, value) => void stored.set(key, value)),
    removeItem: faulty('removeItem', (key) => void stored.delete(key)),
  };

  return {
    faults,
    calls,
    stored,
    requests: () => calls.filter((name) => name in api),
    paid: () =>
      [...ids.values()].filter(Boolean).map(({ customerId, amountCents }) => [customerId, amountCents]),
    launch: (options) => createCashier({ storage, key: KEY, api, newId: () => `id${++lastId}`, ...options }),
  };
};

export const statusOf = (cashier) => cashier.getState().status;
export const acknowledge = (cashier) => cashier.acknowledge(cashier.getState().attempt.id);
