import { View } from 'react-native';
import Avatar from '@/components/atoms/Avatar/Avatar';
import Icon from '@/components/atoms/Icon/Icon';
import IconBadge from '@/components/atoms/IconBadge/IconBadge';
import Text from '@/components/atoms/Text/Text';
import { useIsCrowded } from '@/hooks/scaling';
import { styles } from './styles';

/** What every kind of list row shows. Under large text the picture gives its room to the words. */
const RowContent = ({
  title,
  titleTone = 'title',
  subtitle,
  avatarName,
  photoUri,
  icon,
  iconTone,
  right,
  chevron,
}) => {
  const isCrowded = useIsCrowded();
  return (
    <View style={styles.row}>
      {avatarName && !isCrowded ? <Avatar name={avatarName} photoUri={photoUri} /> : null}
      {icon && !isCrowded ? <IconBadge name={icon} tone={iconTone} /> : null}
      <View style={styles.main}>
        <View style={[styles.words, isCrowded && styles.wholeWords]}>
          <Text weight={titleTone === 'title' ? 'bold' : 'semibold'} tone={titleTone}>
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
      {chevron ? <Icon name="chevron-forward" tone="muted" size={18} /> : null}
    </View>
  );
};

export default RowContent;
