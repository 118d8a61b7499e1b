import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { styles } from './styles';

const MARKS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] };

const CheckRow = ({ label, hint, checked, onChange, role = 'checkbox' }) => (
  <Touchable
    role={role}
    aria-checked={Boolean(checked)}

    onPress={() => onChange(!checked)}
    style={styles.row}
  >
    <Icon name={MARKS[role][checked ? 1 : 0]} tone={checked ? 'action' : 'muted'} size={24} />
    <View style={styles.words}>
      <Text>{label}</Text>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  </Touchable>
);

export default CheckRow;
