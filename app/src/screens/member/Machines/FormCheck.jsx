import { msg, translated } from '@store-staff/core/language';
import { useController } from 'react-hook-form';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';

export const SECOND_PAIR = translated({
  name: 'hasSecondPair',
  label: msg('Has IN 2 and OUT 2'),
  hint: msg('Without them, a shift report asks only for IN 1 and OUT 1.'),
});

const FormCheck = ({ control, name, ...props }) => {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <CheckRow checked={value} onChange={onChange} {...props} />;
};

export default FormCheck;
