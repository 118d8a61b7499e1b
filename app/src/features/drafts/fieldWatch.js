// A long form has a thousand subscriptions. Telling each of them about every keystroke would make typing
// slower with every machine, so one listener on the store passes a change on only to those it concerns.
const watches = new WeakMap();

const startWatch = ({ store, select }) => {
  const everyone = new Set();
  const byField = new Map();
  store.subscribe((state, stateBefore) => {
    const { status, fields } = select(state).draft;
    const before = select(stateBefore).draft;
    const tell = (listener) => listener();
    if (status !== before.status || state.isReady !== stateBefore.isReady) everyone.forEach(tell);
    else if (fields !== before.fields) {
      byField.forEach((listeners, name) => fields[name] !== before.fields[name] && listeners.forEach(tell));
    }
  });
  return { everyone, byField };
};

/** Calls `listener` when one of these fields changes, or the report opens or closes. Returns how to stop. */
export const watchFields = (draft, names, listener) => {
  if (!watches.has(draft.select)) watches.set(draft.select, startWatch(draft));
  const { everyone, byField } = watches.get(draft.select);
  const groups = [
    everyone,
    ...names.map((name) => byField.get(name) ?? byField.set(name, new Set()).get(name)),
  ];
  groups.forEach((group) => group.add(listener));
  return () => {
    groups.forEach((group) => group.delete(listener));
    // Or each keystroke would still compare the fields of every machine that was ever scrolled past.
    names.filter((name) => byField.get(name)?.size === 0).forEach((name) => byField.delete(name));
  };
};
