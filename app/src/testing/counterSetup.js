import { createCounter } from '@/features/payout/logic/counter';
import { noticesOf } from '@/features/payout/logic/notices';

export const KEY = 'attempt';
export const DANA = { customer: { id: 'dana', name: 'Dana' }, type: 'normal', amount: '40' };
export const ANA = { customer: { id: 'ana', name: 'Ana' }, type: 'bonus', amount: '10' };

const refusal = (status, code) =>
  Object.assign(new Error(code), {
    status,
    code,
    details: { paidByName: 'Lee', amountCents: 5000, customerName: 'Pat' },
  });
export const fail = (status, code) => () => Promise.reject(refusal(status, code));
export const cut = fail(0, 'no_connection');
export const loseReply = (deliver) => deliver().then(cut);
export const never = () => new Promise(() => {});
export const nextTick = () => new Promise((resolve) => setImmediate(resolve));

/** A phone's storage and the server's rule for ids. `faults` queues what happens to the next calls. */
export const setUpCounter = () => {
  const ids = new Map();
  const stored = new Map();
  const calls = [];
  const faults = { create: [], settle: [], lookUp: [], getItem: [], setItem: [], removeItem: [] };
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
        ids.set(body.clientRequestId, {
          amountCents: 5000,
          customerName: body.customerId,
          ...body,
          id: `for-${body.clientRequestId}`,
        });
      return ids.get(body.clientRequestId) ?? Promise.reject(refusal(409, 'request_retired'));
    }),
    settle: faulty('settle', (id) => {
      if (!ids.has(id)) ids.set(id, null);
      return ids.get(id);
    }),
    lookUp: faulty('lookUp', (code) => ({ code, amountCents: 5000 })),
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
    launch: (options) => createCounter({ storage, key: KEY, api, newId: () => `id${++lastId}`, ...options }),
  };
};

/** The attempts' status, with `refused` and `retired` for the two ways of ending unsaved. */
export const statusOf = (counter) => {
  const { status, refusal: refused, unsaved } = counter.getState();
  if (refused) return 'refused';
  return status === 'idle' && unsaved[0]?.isChecked ? 'retired' : status;
};

export const refusalOf = (counter) => counter.getState().refusal?.error.code;

/** Fills the form in, if given one, and taps Confirm and Save. Draws any receipt, and resolves to the status. */
export const save = async (counter, form) => {
  if (form) counter.edit(form);
  counter.confirm();
  await counter.save();
  counter.receiptShown();
  await nextTick();
  return statusOf(counter);
};

export const acknowledge = (counter) => Promise.all([counter.acknowledge(), counter.receiptLeft()]);

export const wordsAt = (counter, place) =>
  noticesOf(counter.getState(), place).map(({ title, message }) => `${title}: ${message}`);
