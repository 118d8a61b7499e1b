import { View } from 'react-native';
import { styles } from './styles';
import { touchWatch } from './taps';

/** Sees every touch in the app, also those that land on no control, so that a Touchable can tell a double tap. */
const TouchRoot = ({ children }) => (
  <View style={styles.root} {...touchWatch}>
    {children}
  </View>
);

export default TouchRoot;
