import { View } from 'react-native';
import Avatar from '../../atoms/Avatar/Avatar';
import Card from '../../atoms/Card/Card';
import Icon from '../../atoms/Icon/Icon';
import IconBadge from '../../atoms/IconBadge/IconBadge';
import Text from '../../atoms/Text/Text';
import { stripes, styles } from './styles';

const ListCard = ({
  title,
  subtitle,
  avatarName,
  photoUri,
  icon,
  tone = 'info',
  right,
  onPress,
  chevron = Boolean(onPress),
  style,
  children,
  ...props
}) => (
  <Card flush onPress={onPress} style={[styles.card, style]} {...props}>
    <View style={[styles.stripe, stripes[tone]]} />
    <View style={styles.body}>
      <View style={styles.row}>
        {avatarName ? <Avatar name={avatarName} photoUri={photoUri} /> : null}
        {icon ? <IconBadge name={icon} tone={tone} /> : null}
        <View style={styles.main}>
          <View style={styles.words}>
            <Text weight="bold" tone="title">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {right ? <View style={styles.right}>{right}</View> : null}
        </View>
        {chevron && <Icon name="chevron-forward" tone="muted" size={18} />}
      </View>
      {children}
    </View>
  </Card>
);

export default ListCard;
