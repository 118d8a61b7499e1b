import { View } from 'react-native';
import { maxScale, tints, tones } from '../../../theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import { styles } from './styles';

const Pill = ({ label, tone = 'neutral', icon = tones[tone].icon, style, ...props }) => (
  <View style={[styles.pill, tints[tone], style]} {...props}>
    {icon ? <Icon name={icon} tone={tone} size={14} /> : null}
    <Text variant="caption" weight="semibold" tone={tone} scaleLimit={maxScale.control} style={styles.label}>
      {label}
    </Text>
  </View>
);

export default Pill;
