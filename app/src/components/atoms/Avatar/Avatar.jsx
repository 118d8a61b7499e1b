import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import Gradient from '@/components/atoms/Gradient/Gradient';
import Photo from '@/components/atoms/Photo/Photo';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';

const initialsOf = (name) => {
  const words = name.trim().split(/\s+/);
  return [words[0], words.length > 1 ? words.at(-1) : '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
};

const Avatar = ({ name, photoUri, large }) => {
  const shape = [styles.avatar, large && styles.large];
  if (photoUri) {
    return (
      <View style={shape}>
        <Photo uri={photoUri} label={t('Photo of {name}', { name })} style={styles.photo} />
      </View>
    );
  }
  return (
    <Gradient style={shape} aria-hidden>
      <Text variant={large ? 'total' : 'strong'} tone="inverse" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Gradient>
  );
};

export default Avatar;
