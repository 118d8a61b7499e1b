import { useServerForm } from '@/hooks/useServerForm';

/** `useServerForm`, with each field's place in the keyboard's order. */
export const useGuestForm = (options) => {
  // An error shown on leaving a field would push the links away from under the thumb that is tapping one.
  const form = useServerForm({ ...options, mode: 'onSubmit' });

  /** A FormField's props. The keyboard's action key moves on to `next` or, without one, submits. */
  const field = (name, next) => ({
    control: form.control,
    name,
    enterKeyHint: next ? 'next' : 'go',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: next ? () => form.setFocus(next) : form.submit,
  });

  return { ...form, field };
};
