import { View } from 'react-native';
import Card from '@/components/atoms/Card/Card';
import RowContent from '@/components/molecules/RowContent/RowContent';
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
      <RowContent
        title={title}
        subtitle={subtitle}
        avatarName={avatarName}
        photoUri={photoUri}
        icon={icon}
        iconTone={tone}
        right={right}
        chevron={chevron}
      />
      {children}
    </View>
  </Card>
);

export default ListCard;
