import { formatMoney } from '@store-staff/core/money';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { useIsCrowded } from '@/hooks/scaling';
import { styles } from './styles';

// A longer value, such as a name or a note, wraps beside its label.
const MOST_CHARS_UNWRAPPED = 20;

const signedMoney = (cents, sign) => {
  if (sign === '-') return formatMoney(-cents);
  return `${sign === '+' && cents > 0 ? '+\u2060' : ''}${formatMoney(cents)}`;
};

/** A label with its value: `cents` (`sign` says how it enters the total), text in `value`, or any `right` node. */
const Line = ({ label, hint, cents, sign, value, right, total, tone, onPress, style, ...props }) => {
  const Frame = onPress ? Touchable : View;
  const shown = typeof cents === 'number' ? signedMoney(cents, sign) : value;
  const isProse = typeof cents !== 'number' && value?.length > MOST_CHARS_UNWRAPPED;
  const keepsLabelWhole = useIsCrowded() || total || isProse;
  const name = (
    <Text variant={total ? 'heading' : 'body'} tone={total ? 'title' : 'text'} style={styles.shrink}>
      {label}
    </Text>
  );
  return (
    <Frame
      onPress={onPress}
      style={[styles.line, onPress && styles.pressable, total && styles.total, style]}
      {...props}
    >
      <View style={[styles.words, keepsLabelWhole && styles.wholeWords, isProse && styles.besideProse]}>
        {onPress ? (
          <View style={styles.label}>
            {name}
            <Icon name="chevron-forward" tone="action" size={14} />
          </View>
        ) : (
          name
        )}
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.values, isProse && styles.prose]}>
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
