// The app's real counter, connected as its screens and the AttemptWatcher connect it.
import { hasFreshResult } from '../../app/src/features/attempts/attempts.js';
import { createCounter } from '../../app/src/features/payout/logic/counter.js';
import { noticesOf } from '../../app/src/features/payout/logic/notices.js';
import { receiptOf } from '../../app/src/features/payout/logic/receipt.js';
import { scanOf } from '../../app/src/features/payout/logic/scans.js';
import { attemptOptions, keepSettling, SETTLE_TIMEOUT_MS } from './attempts.js';
import { staffAt } from './staff.js';

export const openCounter = (environment, phone, app) => {
  const { random, scheduler, journal, visits } = environment;
  const { api } = app;
  let before = null;
  let isDrawDue = false;
  let drawnReceipt = null;

  const screen = {
    place: 'home',
    notices: () => noticesOf(counter.getState(), screen.place),
    scan: () => scanOf(counter.getState()),
  };

  const draw = () => {
    isDrawDue = false;
    if (!phone.isInView()) return;
    const state = counter.getState();
    if (!hasFreshResult(state)) {
      drawnReceipt = null;
      return staff.readScreen();
    }
    const words = receiptOf(state, state.result);
    if (drawnReceipt !== words.title) staff.readReceipt(words, state.result, state.attempt);
    drawnReceipt = words.title;
    return counter.receiptShown();
  };

  const onChange = (state) => {
    if (state.status !== before?.status)
      journal.note(`${phone.name}: is ${state.status} ${state.attempt?.id ?? ''}`);
    if (before?.status === 'unknown' && state.status === 'idle') {
      journal.count('screen: attempt retired');
      visits.retired(phone, before.attempt);
    }
    before = state;
    if (!isDrawDue) app.after(random.between(1, 80), draw);
    isDrawDue = true;
  };

  const counter = createCounter({
    ...attemptOptions(environment, phone, app),
    key: 'cashout-attempt',
    api: {
      create: (body) => {
        visits.sent(staff.visitBeingSaved(), body);
        return api.post('/cashouts', body);
      },
      settle: async (clientRequestId) =>
        (await api.post('/cashouts/settle', { clientRequestId }, SETTLE_TIMEOUT_MS)).cashout,
      lookUp: (code) => api.post('/vouchers/lookup', { code }),
    },
    now: scheduler.nowMs,
    onChange,
  });
  const staff = staffAt(environment, phone, counter, screen);
  keepSettling(app, counter);

  return {
    draw,
    catchUp: counter.reconnect,
    setInView: counter.setInView,
    close: () => {
      screen.place = 'home';
      counter.close();
    },
    isUnsettled: () => counter.getState().status === 'unknown' || counter.getState().isSaving,
    hasReceiptOpen: () => hasFreshResult(counter.getState()),
    followScreen: staff.followScreen,
    actions: [...staff.actions, { name: 'open Home', weight: 1, run: () => api.get('/home') }],
  };
};
