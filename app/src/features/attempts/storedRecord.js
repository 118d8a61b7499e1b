import { AppError } from '@store-staff/core/errors';

const EMPTY = { attempt: null, result: null, unsaved: [] };

const failStorage = () => {
  throw new AppError('phone_storage');
};

// A result is stored only once it was in view. Without one, the next launch settles the attempt and announces it.
const textOf = ({ status, attempt, result, unsaved }) =>
  attempt || unsaved.length > 0
    ? JSON.stringify({ attempt, result: status === 'shown' || status === 'seen' ? result : null, unsaved })
    : null;

/** The part of the attempts' state that outlives the app: `{ attempt, result, unsaved }`. */
export const createStoredRecord = ({ storage, key, upgrade }) => {
  // As this launch last read or wrote it. Anything else was written by an earlier launch or another tab.
  let knownText = null;

  return {
    readIfChanged: async () => {
      const text = await storage.getItem(key).catch(failStorage);
      if (text === knownText) return null;
      const record = JSON.parse(text) ?? EMPTY;
      knownText = text;
      return record.unsaved ? record : { ...EMPTY, ...upgrade(record) };
    },

    write: async (state) => {
      const text = textOf(state);
      if (text === knownText) return;
      await (text ? storage.setItem(key, text) : storage.removeItem(key)).catch(failStorage);
      knownText = text;
    },
  };
};
