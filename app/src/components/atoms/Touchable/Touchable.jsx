import { Pressable } from 'react-native';
import { styles } from './styles';

/** Everything tappable is built on this, so that it has a role and shows a press. */
const Touchable = ({ role = 'button', style, ...props }) => (
  <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
);

export default Touchable;
