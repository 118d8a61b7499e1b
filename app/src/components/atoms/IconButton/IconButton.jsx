import Icon from '@/components/atoms/Icon/Icon';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { styles } from './styles';

/** `tone="inverse"` is the round glass button for the header and the camera. */
const IconButton = ({ icon, label, tone = 'action', style, ...props }) => (
  <Touchable
    aria-label={label}

    style={[styles.button, tone === 'inverse' && styles.glass, style]}
    {...props}
  >
    <Icon name={icon} tone={tone} size={22} />
  </Touchable>
);

export default IconButton;
