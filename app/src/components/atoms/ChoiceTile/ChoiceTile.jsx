import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { styles } from './styles';

const ChoiceTile = ({ label, icon, selected, style, ...props }) => {
  const ink = selected ? 'action' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(selected)}
      style={[styles.tile, selected && styles.selected, style]}
      {...props}
    >
      <Icon name={icon} tone={ink} size={22} />
      <Text variant="caption" weight={selected ? 'bold' : 'semibold'} tone={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

export default ChoiceTile;
