import { View } from 'react-native';
import { tints } from '../../../theme';
import Icon from '../Icon/Icon';
import { styles } from './styles';

const IconBadge = ({ name, tone = 'info', large }) => (
  <View style={[styles.badge, large && styles.large, tints[tone]]}>
    <Icon name={name} tone={tone} size={large ? 34 : 20} />
  </View>
);

export default IconBadge;
