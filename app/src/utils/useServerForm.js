import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form that is checked by a core schema and sent by `send`. The server's word on a field appears beside that
 * field, and any other refusal in `problem`. What was typed stays either way.
 */
export const useServerForm = ({ schema, send, ...options }) => {
  const form = useForm({ resolver: zodResolver(schema), mode: 'onTouched', ...options });
  const { errors, isSubmitting } = form.formState;

  const showRefusal = (error) => {
    const fields = Object.entries(error.details?.fields ?? {}).filter(([name]) => name in form.getValues());
    for (const [name, message] of fields) form.setError(name, { message }, { shouldFocus: true });
    if (fields.length === 0) form.setError('root.server', { message: error.message });
  };

  const submit = () => isSubmitting || form.handleSubmit((values) => send(values).catch(showRefusal))();

  return { ...form, submit, isSubmitting, problem: errors.root?.server?.message };
};
