import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import { maxScale, tints, tones } from '@/theme';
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
