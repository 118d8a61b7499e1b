import { createContext, useContext, useLayoutEffect, useReducer } from 'react';

/** True inside an Overlay, whose children get their props one render after their owner. */
export const ValuesComeLate = createContext(false);

/**
 * The text to show, and a function to tell of typing. Where `value` comes a render late, what was typed stands in
 * for it: given the old text, TextInput would undo the keystroke and move the cursor.
 */
export const useEcho = (value) => {
  const isLate = useContext(ValuesComeLate);
  const [echo, setEcho] = useReducer((_before, text) => text, null);
  useLayoutEffect(() => {
    if (echo !== null) setEcho(null);
  }, [echo]);
  return [echo ?? value, (text) => isLate && setEcho(text)];
};
