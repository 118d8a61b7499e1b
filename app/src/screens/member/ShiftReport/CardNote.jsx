import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';

/** A line of a machine's card, with the props of a link where there is an `action`. */
const CardNote = ({ text, action }) => (
  <View style={styles.cardNote}>
    <Text variant="caption" tone="muted" style={styles.fill}>
      {text}
    </Text>
    {action ? <Button variant="link" style={styles.noteAction} {...action} /> : null}
  </View>
);

export default CardNote;
