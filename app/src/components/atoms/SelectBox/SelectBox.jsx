import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { styles } from './styles';

/** Shows what is chosen, as a field does. Its `onPress` opens the choices. */
const SelectBox = ({ label, shown, ...props }) => (
  <Touchable aria-label={`${label}: ${shown}`} style={styles.box} {...props}>
    <Text variant="heading" weight="regular" style={styles.value}>
      {shown}
    </Text>
    <Icon name="chevron-down" tone="muted" />
  </Touchable>
);

export default SelectBox;
