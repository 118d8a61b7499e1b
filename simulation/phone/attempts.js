// Stands in for the app's `useAttempts.js`, which needs React.
import { hasFreshResult } from '../../app/src/features/attempts/attempts.js';

const SETTLE_EVERY_MS = 5000;
export const SETTLE_TIMEOUT_MS = 8000;

export const attemptOptions = ({ newId }, phone, { storage }) => ({
  storage,
  newId,
  hasNetwork: () => phone.isOnline,
});

export const keepSettling = (app, { getState, settle }) =>
  app.every(
    SETTLE_EVERY_MS,
    () => (getState().status === 'unknown' || hasFreshResult(getState())) && settle(),
  );
