// Follows every figure from the keypad to the server. `report` is always one of the books'.
import { ensure } from './books.js';

/** The server has held the value since this phone last wrote the field. */
const hasArrived = (phone, report, name, { value, trustedFromStep }) => {
  const history = [{ value: null }, ...(report.history[name] ?? [])];
  const lastOwn = history.findLastIndex(
    ({ request }) => request?.phone === phone && request.sentAtStep >= trustedFromStep,
  );
  return history.slice(Math.max(lastOwn, 0)).some((entry) => entry.value === value);
};

export const createTyping = ({ journal, scheduler }) => {
  const phones = new Map();
  const formsOf = (phone) => ensure(phones, phone, () => new Map());
  const formOf = (phone, report) =>
    ensure(formsOf(phone), report, () => ({ typed: new Map(), seenAtStep: new Map(), trustedFromStep: 0 }));

  /** The user has looked at this value in this field, so replacing it is their own doing. */
  const saw = (phone, report, name, value) =>
    ensure(formOf(phone, report).seenAtStep, `${name}=${value}`, () => scheduler.step);

  return {
    saw,

    reportsOf: (phone) => [...formsOf(phone).keys()],

    /** `value` is undefined for text that is no amount. Returns what to call once the app says it is stored. */
    typed: (phone, report, name, { text, value }) => {
      const entry = { text, value, isStored: false };
      formOf(phone, report).typed.set(name, entry);
      saw(phone, report, name, value);
      return () => (entry.isStored = true);
    },

    /** The user chose to let go of what they typed. */
    givenUp: (phone, report, name) => formOf(phone, report).typed.delete(name),

    /** A kill may take what was not yet stored. With `unstored` drafts it may take what they had sent, too. */
    killed: (phone, unstored) => {
      for (const { typed } of formsOf(phone).values())
        for (const [name, { isStored }] of typed) if (!isStored) typed.delete(name);
      for (const report of unstored) formOf(phone, report).trustedFromStep = scheduler.step + 1;
    },

    overwritten: ({ phone, sentAtStep }, { report, name, replaced, value }) => {
      if (replaced === null || formOf(phone, report).seenAtStep.get(`${name}=${replaced}`) <= sentAtStep)
        return;
      journal.fail(
        'figure-kept',
        `${phone} replaced ${replaced} in ${name} with ${value}, without seeing it`,
      );
    },

    /** `onPhoneOnly` is the text, by field, that the app shows as not on the server. */
    checkKept: (phone, report, onPhoneOnly) => {
      const { typed, trustedFromStep } = formOf(phone, report);
      for (const [name, { text, value }] of typed) {
        if (onPhoneOnly[name] === text || hasArrived(phone, report, name, { value, trustedFromStep }))
          continue;
        journal.fail('figure-kept', `"${text}", typed into ${name} on ${phone}, is gone and never arrived`);
      }
    },

    /** `shown` are the values of a draft marked as synced, and `held` the server's that it must equal. */
    checkSynced: (phone, shown, held) => {
      for (const name of Object.keys({ ...shown, ...held })) {
        const [mine, theirs] = [name in shown ? shown[name] : null, held[name] ?? null];
        if (mine !== theirs)
          journal.fail('synced-is-true', `${phone} shows ${mine} in ${name} as synced, against ${theirs}`);
      }
    },
  };
};
