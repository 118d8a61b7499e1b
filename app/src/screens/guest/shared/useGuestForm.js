import { AppError } from '@store-staff/core/errors';
import { useServerForm } from '../../../utils/useServerForm';

const NO_CONNECTION = 'No connection. Check the Wi-Fi or mobile data, then try again.';

/** `useServerForm`, with advice for when the server cannot be reached and a keyboard that moves between fields. */
export const useGuestForm = ({ send, whenUnreachable = NO_CONNECTION, ...options }) => {
  const advise = (error) => {
    throw error.code === 'no_connection' ? new AppError(error.code, { message: whenUnreachable }) : error;
  };
  // An error shown on leaving a field would push the links away from under the thumb that is tapping one.
  const form = useServerForm({ ...options, mode: 'onSubmit', send: (values) => send(values).catch(advise) });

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
