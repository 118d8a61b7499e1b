// The rules that make a cashout happen exactly once. Everything outside is handed in, so that tests can run
// this very code in Node against lost replies and killed apps.

/** A receipt left on the counter must not tell whoever picks the phone up to pay. */
export const PAY_PROMPT_MS = 3 * 60_000;

// A 401, 403 or 429 is given before the server looks at the id, and the phone's own network stack may have
// delivered the request once already. So only these say that no cashout has the id.
const DEFINITE_REFUSALS = [400, 404, 409, 413];

/**
 * `status` says what is known of the latest attempt:
 * - `idle`: there is none.
 * - `unknown`: it may or may not be saved. Nothing else is sent until it is settled.
 * - `retired`: it is not saved and never can be.
 * - `paid`: it is saved, and this is its one receipt that says "Pay".
 * - `found`: settling found it saved after all, which the user has to acknowledge.
 * - `seen`: it is saved, and its receipt was opened earlier or in another tab.
 */
const IDLE = { status: 'idle', attempt: null, cashout: null, error: null, mayHaveLeft: false };

const failure = (code, message) => Object.assign(new Error(message), { code });
const foreignReply = () => failure('no_connection', 'No connection');
const takenOver = () =>
  failure('other_tab', 'Another tab took this cashout over. Check the customer’s cashouts first');
const failStorage = () => {
  throw failure('phone_storage', 'This phone could not store the cashout. Free some space, then Save again');
};

/**
 * One user's cashouts in one store.
 *
 * - `storage`, `key`: AsyncStorage's `getItem`, `setItem` and `removeItem`, and where the attempt is kept.
 * - `api.create(body)`, `api.settle(clientRequestId)`: resolve to the reply, or reject with `status` and `code`.
 * - `exclusive(task)`: keeps out others who share the storage, such as a second browser tab.
 * - `hasNetwork()`: only words the failure; a request is tried whatever it says.
 */
export const createCashier = ({
  storage,
  key,
  api,
  newId,
  onChange = () => {},
  exclusive = (task) => task(),
  hasNetwork = () => true,
  now = () => Date.now(),
}) => {
  let state = { ...IDLE, isSaving: false };
  let lastTurn = Promise.resolve();
  let settling = null;
  let payUntilMs = 0;
  let savedCount = 0;
  // The customer of an unsaved attempt that another tab took over, and may have paid since.
  let takenOverCustomerId = null;
  // Stands in for a removal that is still to come, or that the storage refused.
  const closedIds = new Set();

  const update = (changes) => {
    state = { ...state, ...changes };
    onChange(state);
  };
  const become = (status, details) => {
    if (details?.cashout) savedCount += 1;
    update({ ...IDLE, status, ...details });
  };

  // One step at a time, so that a settle never overtakes the request that it would retire.
  const inTurn = (task) => {
    const turn = lastTurn.then(() => exclusive(task));
    lastTurn = turn.catch(() => {});
    return turn;
  };

  const read = async () => JSON.parse(await storage.getItem(key).catch(failStorage));
  const write = (record) => storage.setItem(key, JSON.stringify(record)).catch(failStorage);

  // If this write is lost, the attempt is only settled once more.
  const conclude = (status, attempt, cashout = null) => write({ status, attempt, cashout }).catch(() => {});

  const remove = (id) =>
    read()
      .then((record) => record?.attempt.id === id && storage.removeItem(key))
      .catch(() => {});

  const askServer = async ({ id }) => {
    const { cashout } = await api.settle(id).catch((error) => {
      if (error.code === 'request_conflict') return { cashout: null };
      throw error;
    });
    if (cashout !== null && cashout?.clientRequestId !== id) throw foreignReply();
    return cashout;
  };

  const settleOpen = async (isStillStored) => {
    const { attempt } = state;
    try {
      const cashout = await askServer(attempt);
      if (cashout) return become(isStillStored ? 'found' : 'seen', { attempt, cashout });
      if (isStillStored) await conclude('retired', attempt);
      become('retired', { attempt });
    } catch (error) {
      update({ error });
    }
  };

  /** Brings the state in line with the storage, then with the server. */
  const catchUp = async () => {
    const stored = await read();
    const record = closedIds.has(stored?.attempt.id) ? null : stored;
    const isStillStored = record !== null && record.attempt.id === state.attempt?.id;

    if (state.status === 'unknown') {
      // Another tab may have dealt with it, but this tab's form still needs the answer.
      await settleOpen(isStillStored);
      if (state.status === 'unknown') return;
    }
    if (state.status === 'paid' && now() >= payUntilMs) update({ status: 'seen' });
    if (isStillStored) return;

    if (state.status === 'retired') takenOverCustomerId = state.attempt.request.customerId;
    if (record) {
      become(record.status, { ...record, mayHaveLeft: record.status === 'unknown' });
      if (record.status === 'unknown') await settleOpen(true);
    } else if (state.status === 'retired') {
      // The tab that put it away may have paid it anew, so "Save again" would be bad advice here.
      become('idle');
    } else if (state.status === 'paid' || state.status === 'found') {
      update({ status: 'seen' });
    }
  };

  const create = async ({ id, request }) => {
    try {
      const cashout = await api.create({ ...request, clientRequestId: id });
      return cashout?.clientRequestId === id ? { cashout } : { error: foreignReply() };
    } catch (error) {
      return { error };
    }
  };

  const send = async (request, shown) => {
    const attempt = { id: newId(), request, shown };
    await write({ status: 'unknown', attempt, cashout: null });
    const hadNetwork = hasNetwork();
    const { cashout, error } = await create(attempt);

    if (cashout) {
      // Stored before "Pay" shows, so that no relaunch can ask for the cash a second time.
      await conclude('seen', attempt, cashout);
      payUntilMs = now() + PAY_PROMPT_MS;
      become('paid', { attempt, cashout });
      return { outcome: 'paid', cashout };
    }
    if (DEFINITE_REFUSALS.includes(error.status)) {
      closedIds.add(attempt.id);
      await remove(attempt.id);
      become('idle');
      return { outcome: 'refused', error };
    }
    become('unknown', { attempt, error, mayHaveLeft: hadNetwork || hasNetwork() });
    return { outcome: 'unknown', error };
  };

  return {
    getState: () => state,

    /**
     * The only way that a cashout is sent. `shown` is stored with the request, to name it in notices and to
     * refill the form. Resolves to an `outcome`:
     * - `paid` with the `cashout`; `refused` or `unknown` with the `error`;
     * - `held` when nothing was sent, because an earlier attempt is still saving, unsettled or just found.
     */
    save: async (request, shown) => {
      if (state.isSaving || state.status === 'paid' || state.status === 'found') return { outcome: 'held' };
      const wasRetry = state.status === 'unknown' || state.status === 'retired';
      const savedAtTap = savedCount;
      update({ isSaving: true });
      try {
        return await inTurn(async () => {
          await catchUp();
          const isOpen = state.status === 'unknown' || state.status === 'found';
          const wouldRepeat = wasRetry && savedCount > savedAtTap;
          if (isOpen || wouldRepeat) return { outcome: 'held' };
          if (takenOverCustomerId !== request.customerId) return send(request, shown);
          takenOverCustomerId = null;
          return { outcome: 'refused', error: takenOver() };
        });
      } catch (error) {
        if (error.code !== 'phone_storage') throw error;
        return { outcome: 'refused', error };
      } finally {
        update({ isSaving: false });
      }
    },

    /** Finds out what became of the attempt. Never sends a cashout, never rejects, and makes a request only for an unknown one. */
    settle: () => {
      // Storage that cannot be read is reported by the next Save, which it stops.
      settling ??= inTurn(catchUp)
        .catch(() => {})
        .finally(() => (settling = null));
      return settling;
    },

    /** The user has seen how that attempt ended. One whose outcome is unknown cannot be put away. */
    acknowledge: (attemptId) => {
      if (state.attempt?.id !== attemptId || state.status === 'unknown') return Promise.resolve();
      closedIds.add(attemptId);
      become('idle');
      return inTurn(() => remove(attemptId));
    },
  };
};
