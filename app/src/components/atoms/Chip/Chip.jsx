import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { maxScale } from '@/theme';
import { styles } from './styles';

const Chip = ({ label, icon, selected, style, ...props }) => {
  const ink = selected ? 'inverse' : 'brand';
  return (
    <Touchable
      // The web calls a toggled button pressed, and the phones call it selected.
      aria-pressed={selected}
      accessibilityState={{ selected }}

      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon ? <Icon name={icon} tone={ink} size={16} /> : null}
      <Text variant="strong" tone={ink} align="center" scaleLimit={maxScale.control} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

export default Chip;
