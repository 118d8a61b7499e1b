import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Icon from '../../atoms/Icon/Icon';
import Text from '../../atoms/Text/Text';
import Touchable from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

const signedMoney = (cents, sign) => {
  if (sign === '-') return formatMoney(-cents);
  return `${sign === '+' && cents > 0 ? '+' : ''}${formatMoney(cents)}`;
};

/** A label with its value: `cents` (`sign` says how it enters the total), text in `value`, or any `right` node. */
const Line = ({ label, hint, cents, sign, value, right, total, tone, onPress, style, ...props }) => {
  const Frame = onPress ? Touchable : View;
  const shown = typeof cents === 'number' ? signedMoney(cents, sign) : value;
  return (
    <Frame
      onPress={onPress}
      style={[styles.line, onPress && styles.pressable, total && styles.total, style]}
      {...props}
    >
      <View style={styles.words}>
        <View style={styles.label}>
          <Text variant={total ? 'heading' : 'body'} tone={total ? 'title' : 'text'} style={styles.shrink}>
            {label}
          </Text>
          {onPress ? <Icon name="chevron-forward" tone="action" size={14} /> : null}
        </View>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={styles.values}>
        {right}
        {shown === undefined ? null : (
          <Text
            variant={total ? 'total' : 'strong'}
            tone={tone ?? (total && cents < 0 ? 'bad' : 'text')}
            align="right"
            numeric={typeof cents === 'number'}
            style={styles.shrink}
          >
            {shown}
          </Text>
        )}
      </View>
    </Frame>
  );
};

export default Line;
