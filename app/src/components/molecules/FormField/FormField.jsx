import { useController } from 'react-hook-form';
import TextField from '@/components/molecules/TextField/TextField';

/** Binds a TextField, or the field given in `as`, to react-hook-form, which can then focus it on an error. */
const FormField = ({ control, name, as: Field = TextField, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
};

export default FormField;
