import { roleLabels } from '@store-staff/core/messages';
import { View } from 'react-native';
import { useIsCrowded } from '../../../utils/scaling';
import Avatar from '../../atoms/Avatar/Avatar';
import Card from '../../atoms/Card/Card';
import Pill from '../../atoms/Pill/Pill';
import Row from '../../atoms/Row/Row';
import Text from '../../atoms/Text/Text';
import { styles } from './styles';

const PersonCard = ({ person, role, photoUri, children }) => (
  <Card style={[styles.card, useIsCrowded() && styles.stacked]}>
    <Avatar large name={person.displayName} photoUri={photoUri} />
    <View style={styles.words}>
      <Text variant="title" tone="title">
        {person.displayName}
      </Text>
      {person.email ? <Text tone="muted">{person.email}</Text> : null}
      <Row wrap style={styles.pills}>
        {role ? (
          <Pill
            tone="info"
            icon={role === 'manager' ? 'key-outline' : 'person-outline'}
            label={roleLabels[role]}
          />
        ) : null}
        {person.active === false && (
          <Pill icon="pause-circle-outline" label={person.erasedAt ? 'Erased' : 'Inactive'} />
        )}
        {children}
      </Row>
    </View>
  </Card>
);

export default PersonCard;
