import { View } from 'react-native';
import { styles } from './styles';

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

export default Divider;
