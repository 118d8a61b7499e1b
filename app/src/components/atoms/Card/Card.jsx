import { View } from 'react-native';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { styles } from './styles';

const Card = ({ invalid, flush, onPress, style, ...props }) => {
  const look = [styles.card, flush && styles.flush, invalid && styles.invalid, style];
  return onPress ? <Touchable onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
};

export default Card;
