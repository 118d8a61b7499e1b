import { View } from 'react-native';
import Icon from '../../atoms/Icon/Icon';
import IconBadge from '../../atoms/IconBadge/IconBadge';
import Text from '../../atoms/Text/Text';
import Touchable from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

/** A row of a `flush` card. Each draws the line above itself, and the card clips the first one. */
const SettingsRow = ({ icon, iconTone = 'info', title, subtitle, right, danger, onPress, ...props }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row} {...props}>
      {icon ? <IconBadge name={icon} tone={danger ? 'bad' : iconTone} /> : null}
      <View style={styles.words}>
        <Text variant="strong" tone={danger ? 'bad' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
      {onPress ? <Icon name="chevron-forward" tone="muted" size={18} /> : null}
    </Frame>
  );
};

export default SettingsRow;
