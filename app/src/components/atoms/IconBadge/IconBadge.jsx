import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import { tints } from '@/theme';
import { styles } from './styles';

const IconBadge = ({ name, tone = 'info', large }) => (
  <View style={[styles.badge, large && styles.large, tints[tone]]}>
    <Icon name={name} tone={tone} size={large ? 34 : 20} />
  </View>
);

export default IconBadge;
