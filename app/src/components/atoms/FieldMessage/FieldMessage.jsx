import { reworded } from '@store-staff/core/language';
import Text from '@/components/atoms/Text/Text';

/** The line under a field: its error if it has one, otherwise its hint. */
const FieldMessage = ({ id, error, hint }) => {
  if (typeof error === 'string' && error) {
    return (
      <Text
        key="error"
        id={id}
        role="alert"
        aria-live="polite"
        variant="caption"
        weight="semibold"
        tone="bad"
      >
        {reworded(error)}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
};

export default FieldMessage;
