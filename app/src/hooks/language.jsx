import { ENGLISH, readLanguageWith } from '@store-staff/core/language';
// eslint-disable-next-line no-restricted-syntax -- This is what the rule sends others to.
import { memo } from 'react';
import { create } from 'zustand';

export const useLanguageStore = create(() => ({ language: ENGLISH }));

readLanguageWith(() => useLanguageStore.getState().language);

/** The current language. The caller, and all that it draws, is drawn again when that changes. */
export const useLanguage = () => useLanguageStore((state) => state.language);

/** Draws a component again, with its state kept, when the language changes. Every screen is wrapped in it. */
export const followingLanguage = (Component) =>
  function FollowingLanguage(props) {
    useLanguage();
    return <Component {...props} />;
  };

/** React's `memo`, which by itself would keep the text of the last language. */
export const memoPerLanguage = (Component, arePropsEqual) =>
  memo(followingLanguage(Component), arePropsEqual);
