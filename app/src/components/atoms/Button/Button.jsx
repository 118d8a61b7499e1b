import { ActivityIndicator } from 'react-native';
import Gradient from '@/components/atoms/Gradient/Gradient';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { colors, maxScale } from '@/theme';
import { styles, surfaces } from './styles';

const INKS = {
  primary: 'inverse',
  outline: 'brand',
  soft: 'brand',
  light: 'title',
  danger: 'inverse',
  dangerOutline: 'bad',
  link: 'action',
  dangerLink: 'bad',
};

const Button = ({
  label,
  variant = 'primary',
  icon,
  busy,
  busyLabel,
  disabled,
  compact,
  style,
  ...props
}) => {
  const ink = INKS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  const isSmall = compact || isLink || variant === 'soft';
  return (
    <Touchable
      purpose={label}
      disabled={Boolean(disabled || busy)}
      aria-busy={busy}
      style={[
        styles.button,
        isSmall && styles.small,
        isLink ? styles.link : surfaces[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && <Gradient style={styles.fill} />}
      {busy && !busyLabel && <ActivityIndicator color={colors[ink]} size="small" aria-hidden />}
      {!busy && icon ? <Icon name={icon} tone={ink} size={isSmall ? 18 : 20} /> : null}
      <Text
        variant={isSmall ? 'strong' : 'heading'}
        tone={ink}
        align="center"
        scaleLimit={maxScale.control}
        style={styles.label}
      >
        {busy && busyLabel ? busyLabel : label}
      </Text>
    </Touchable>
  );
};

export default Button;
