import { writeInStore } from '#server/db/transactions.js';
import { updateStore } from '../stores/queries.js';
import { selectSetUpSteps } from './queries.js';

/** Which of a new store's first steps are done. Null once all are, or the list was dismissed. */
export const getSetUpList = async (scope) => {
  const steps = Object.entries((await selectSetUpSteps(scope)) ?? {});
  if (steps.every(([, isDone]) => isDone)) return null;
  return Object.fromEntries(steps.map(([step, isDone]) => [step, Boolean(isDone)]));
};

export const dismissSetUpList = (manager) =>
  writeInStore(manager, (scope) => updateStore(scope, { setUpListDismissed: true }));
