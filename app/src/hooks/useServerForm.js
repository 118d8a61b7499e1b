import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@store-staff/core/language';
import { useForm } from 'react-hook-form';

/**
 * A form that is checked by a core schema and sent by `send`. The server's word on a field appears beside that
 * field, and any other refusal in `problem`. What was typed stays either way.
 */
export const useServerForm = ({ schema, send, whenUnreachable, ...options }) => {
  const form = useForm({ resolver: zodResolver(schema), mode: 'onTouched', ...options });
  const { errors, isSubmitting } = form.formState;

  const showRefusal = (error) => {
    const fields = Object.entries(error.details?.fields ?? {}).filter(([name]) => name in form.getValues());
    fields.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fields.length === 0) form.setError('root.server', { cause: error });
  };

  const describe = (error) =>
    error?.code === 'no_connection'
      ? (whenUnreachable ?? t('No connection. Check the Wi-Fi or mobile data, then try again.'))
      : error?.message;

  // The keyboard's Go key stays live while the button is busy.
  const submit = () => isSubmitting || form.handleSubmit((values) => send(values).catch(showRefusal))();

  return { ...form, submit, isSubmitting, problem: describe(errors.root?.server?.cause) };
};
