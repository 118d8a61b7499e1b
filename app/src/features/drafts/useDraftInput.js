import { useEffect, useRef } from 'react';
import { useDraftField } from './useDraft';

/** The props that bind an input to its draft field and its chain, and the field's problem if it has one. */
export const useDraftInput = (draft, chain, name) => {
  const ref = useRef(null);
  const { text, problem } = useDraftField(draft, name);
  useEffect(() => chain.register(name, ref.current), [chain, name]);
  return {
    problem,
    inputProps: {
      ref,
      value: text,
      onChangeText: (typed) => draft.edit({ [name]: typed }),
      onFocus: () => chain.noteFocus(name),
    },
  };
};
