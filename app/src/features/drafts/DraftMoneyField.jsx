import { useEffect } from 'react';
import { Platform } from 'react-native';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import { memoPerLanguage } from '@/hooks/language';
import { shownField } from './logic/draft';
import { writeText } from './logic/kinds';
import { useIsReadOnly } from './useDraft';
import { useDraftInput } from './useDraftInput';

// Given a return key, iOS would stack a toolbar of its own on the Next bar.
const RETURN_KEY = Platform.select({
  ios: { submitBehavior: 'submit' },
  android: { submitBehavior: 'submit', enterKeyHint: 'next' },
  web: { blurOnSubmit: false, enterKeyHint: 'next' },
});

/**
 * Going on to another field turns `1,234` into `1234.00`, which shows how it was read. Merely losing the focus, as
 * for a cashout, leaves it: it may be half of a figure.
 */
const useTidyOnMovingOn = (draft, chain, name) =>
  useEffect(
    () =>
      chain.store.subscribe(({ current }, before) => {
        if (before.current !== name || current === name) return;
        const { text, value } = shownField(draft.getState().draft, name);
        if (value !== undefined && text !== writeText(value)) draft.edit({ [name]: writeText(value) });
      }),
    [draft, chain, name],
  );

/**
 * A MoneyField that types into a draft. `whenBlank` is its error while it is empty. With `outlineOnly`, errors
 * mark the field, as `isWrong` does, and the caller words them.
 */
const DraftMoneyField = ({ draft, chain, name, whenBlank, outlineOnly, isWrong, ...props }) => {
  const { problem, inputProps } = useDraftInput(draft, chain, name);
  const isReadOnly = useIsReadOnly(draft);
  const error = problem ?? (inputProps.value.trim() === '' && whenBlank);
  useTidyOnMovingOn(draft, chain, name);

  return (
    <MoneyField
      {...inputProps}
      {...RETURN_KEY}
      readOnly={isReadOnly}
      error={outlineOnly ? Boolean(error || isWrong) : error}
      onSubmitEditing={chain.next}
      {...props}
    />
  );
};

export default memoPerLanguage(DraftMoneyField);
