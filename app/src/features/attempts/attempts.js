// The rules that make a write happen exactly once, for cashouts and for issuing vouchers. Everything outside is
// handed in, so that tests can run this very code in Node against lost replies and killed apps.
import { AppError } from '@store-staff/core/errors';
import pLimit from 'p-limit';
import { createStoredRecord } from './storedRecord.js';

// A 401, 403 or 429 is given before the server looks at the id, and the phone's own network stack may have
// delivered the request once already. So only these say that no record has the id.
const DEFINITE_REFUSALS = [400, 404, 409, 413];

/**
 * An order is `{ id, request, shown }`, and `attempt` is the last one sent. `status` says what is known of it:
 * - `idle`: there is none, or it is dealt with.
 * - `unknown`: it may or may not be saved. Nothing else is sent until it is settled.
 * - `answered`: the reply to Save has come with its `result`, which is not on the screen yet.
 * - `shown`: that result is on the screen, for the first time.
 * - `found`: it is saved, and the phone cannot prove that the user saw so.
 * - `seen`: it is saved, and was shown earlier or in another tab.
 */
const IDLE = { status: 'idle', attempt: null, result: null, error: null, mayHaveLeft: false };

/** True while there is a result that the user has to put away before anything else is saved. */
export const hasFreshResult = ({ status }) => ['answered', 'shown', 'found'].includes(status);

/** Not while a Save waits for its turn: with the result put away, it would send the same order again. */
export const canAcknowledge = ({ result, isSaving }) => Boolean(result) && !isSaving;

/**
 * One user's attempts of one kind in one store. Beside the above, the state has:
 * - `unsaved`: the orders that the user tried to save and that are not known to be on record, latest first.
 *   The last one tried `isKept`, and one that a settle has ruled out `isChecked`.
 * - `refusal`: `{ order, error }`, when the last Save was turned down.
 *
 * It is made from:
 * - `storage`, `key`: AsyncStorage's `getItem`, `setItem` and `removeItem`, and where to keep the record.
 * - `api.create(body)`, `api.settle(id)`: resolve to the result, which is null for a retired id.
 * - `kind.idOf(result)`; `kind.isSame(a, b)`; `kind.replaces(a, b)`, true where one order may be a correction
 *   of the other; and `kind.upgrade(record)`, which reads what the first release stored.
 * - `exclusive(task)`: keeps out others who share the storage, such as a second browser tab.
 * - `hasNetwork()`: only words the failure; a request is tried whatever it says.
 */
export const createAttempts = ({
  storage,
  key,
  api,
  kind,
  newId,
  onChange = () => {},
  exclusive = (task) => task(),
  hasNetwork = () => true,
}) => {
  const record = createStoredRecord({ storage, key, upgrade: kind.upgrade });
  let state = { ...IDLE, unsaved: [], refusal: null, isSaving: false };
  let isInView = true;
  // Since the last Save. A suspended app is handed its reply only on waking, when a colleague may have paid.
  let hasStayedInView = true;
  let settling = null;
  let isAskingServer = false;
  let onShownOrMissed = null;
  // Unsaved orders that another tab has put away, and may have saved since.
  let takenOver = [];

  const update = (changes) => {
    const before = state;
    state = { ...state, ...changes };
    if (state.status !== 'answered') onShownOrMissed?.();
    onChange(state, before);
  };

  // One step at a time, so that a settle never overtakes the request that it would retire.
  const oneAtATime = pLimit(1);
  const inTurn = (task) => oneAtATime(exclusive, task);

  const except = (order, orders = state.unsaved) => orders.filter((other) => !kind.isSame(order, other));
  const notReplacedBy = (order, orders = state.unsaved) =>
    orders.filter((other) => !kind.replaces(order, other));
  const noneKept = (orders) => orders.map((order) => ({ ...order, isKept: false }));
  const keeping = (order) => [{ ...order, isKept: true }, ...noneKept(notReplacedBy(order))];

  // If this write is lost, the user is only told the same once more.
  const storeIfPossible = () => record.write(state).catch(() => {});

  /** Takes over what an earlier launch or another tab has stored. True if there was anything. */
  const adoptStored = async () => {
    const stored = await record.readIfChanged();
    if (!stored) return false;
    const { attempt, result, unsaved } = stored;
    takenOver.push(...state.unsaved.filter((own) => !unsaved.some((order) => kind.isSame(order, own))));
    if (!attempt) update({ ...IDLE, unsaved });
    else if (state.result && attempt.id === state.attempt.id) update({ unsaved: except(attempt, unsaved) });
    else
      update({ ...IDLE, status: result ? 'seen' : 'unknown', attempt, result, mayHaveLeft: true, unsaved });
    return true;
  };

  /** Shows a change at once, and stores it in its turn, on top of whatever another tab did meanwhile. */
  const change = (changesOf) => {
    update(changesOf());
    return inTurn(async () => {
      if (await adoptStored()) update(changesOf());
      await record.write(state);
    }).catch(() => {});
  };

  // A proxy's own answer says nothing about what the server did.
  const refuseForeign = (result, { id }) => {
    if (!result || kind.idOf(result) !== id) throw new AppError('no_connection');
  };

  const settleAttempt = async () => {
    const { attempt } = state;
    isAskingServer = true;
    try {
      const result = await api.settle(attempt.id).catch((error) => {
        if (error.code === 'request_conflict') return null;
        throw error;
      });
      if (result === null)
        return { ...IDLE, unsaved: state.unsaved.map((order) => ({ ...order, isChecked: true })) };
      refuseForeign(result, attempt);
      return { ...IDLE, status: 'found', attempt, result, unsaved: except(attempt) };
    } catch (error) {
      return { error };
    } finally {
      isAskingServer = false;
    }
  };

  const send = async (attempt) => {
    await record.write({ attempt, unsaved: keeping(attempt) });
    const hadNetwork = hasNetwork();
    try {
      const result = await api.create({ ...attempt.request, clientRequestId: attempt.id });
      refuseForeign(result, attempt);
      const unsaved = except(attempt, keeping(attempt));
      return { ...IDLE, status: hasStayedInView ? 'answered' : 'found', attempt, result, unsaved };
    } catch (error) {
      const outcome = DEFINITE_REFUSALS.includes(error.status)
        ? { refusal: { order: attempt, error } }
        : { status: 'unknown', attempt, error, mayHaveLeft: hadNetwork || hasNetwork() };
      return { ...IDLE, ...outcome, unsaved: keeping(attempt) };
    }
  };

  const wasTakenOver = (order) => takenOver.some((other) => kind.replaces(order, other));

  /** Before any wait for a settle, so that a relaunch brings back this form and not the one in doubt. */
  const storeAsKept = (order) => {
    update({ unsaved: keeping(order) });
    return record.write(state);
  };

  const sendOrHold = async (order) => {
    await adoptStored();
    if (wasTakenOver(order)) {
      takenOver = notReplacedBy(order, takenOver);
      throw new AppError('other_tab');
    }
    if (state.status === 'found' && kind.isSame(order, state.attempt)) return {};
    if (state.status !== 'found' && state.status !== 'unknown') return send(order);

    await storeAsKept(order);
    if (state.status === 'unknown') update(await settleAttempt());
    return state.status === 'idle' ? send(order) : {};
  };

  /** The result has had its time on the screen, or has missed it. */
  const lapse = () => {
    const status = { answered: 'found', shown: 'seen' }[state.status];
    if (status) update({ status });
  };

  return {
    getState: () => state,

    /** The only way that anything is sent. Resolves when the state has the outcome. */
    save: async ({ request, shown }) => {
      if (state.isSaving || hasFreshResult(state)) return;
      const order = { id: newId(), request, shown };
      hasStayedInView = isInView;
      // Whoever read the server's refusal and went on to something else needs no reminder of it.
      const refusedId = DEFINITE_REFUSALS.includes(state.refusal?.error.status) && state.refusal.order.id;
      const unsaved = state.unsaved.filter(({ id }) => id !== refusedId);
      update({ isSaving: true, refusal: null, unsaved });
      // A settle can hang for seconds, and holds the turn meanwhile. A failed write is tried again in ours.
      const storing = isAskingServer && !wasTakenOver(order) && storeAsKept(order).catch(() => {});
      await new Promise((resolve, reject) => {
        inTurn(async () => {
          await storing;
          const outcome = await sendOrHold(order).catch((error) => ({ refusal: { order, error } }));
          update({ ...outcome, isSaving: false });
          resolve();
          // The turn is held, or another tab would settle the attempt and announce it a second time.
          if (state.status === 'answered') await new Promise((proceed) => (onShownOrMissed = proceed));
          await storeIfPossible();
        }).catch(reject);
      });
    },

    /** Finds out what became of the attempt. Sends no order, never rejects, and asks only about an unknown one. */
    settle: () => {
      settling ??= inTurn(async () => {
        await adoptStored();
        if (state.status === 'unknown') update(await settleAttempt());
        await record.write(state);
      })
        // Storage that fails is reported by the next Save, which it stops.
        .catch(() => {})
        .finally(() => (settling = null));
      return settling;
    },

    setInView: (isNowInView) => {
      isInView = isNowInView;
      hasStayedInView &&= isInView;
      if (!isInView && state.status === 'answered') lapse();
    },

    markShown: () => {
      if (state.status === 'answered') update({ status: 'shown' });
    },

    lapse,

    /** The user has put the result away. An attempt whose outcome is unknown cannot be. */
    acknowledge: async () => {
      if (!canAcknowledge(state)) return;
      const { id } = state.attempt;
      await change(() => (state.attempt?.id === id ? IDLE : {}));
    },

    /** The user gives up an unsaved or refused order. */
    dismiss: (order) =>
      change(() => ({
        unsaved: notReplacedBy(order),
        refusal: state.refusal?.order.id === order.id ? null : state.refusal,
      })),

    /** Lists an order as unsaved and kept, without trying to send it. */
    keep: (order) => {
      const id = newId();
      return change(() => ({ unsaved: keeping({ ...order, id }) }));
    },

    /** The user has left the kept order's form. It stays listed, and no relaunch opens it. */
    keepNone: () => change(() => ({ unsaved: noneKept(state.unsaved) })),

    forgetRefusal: () => {
      if (state.refusal) update({ refusal: null });
    },
  };
};
