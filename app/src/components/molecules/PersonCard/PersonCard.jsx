import { t } from '@store-staff/core/language';
import { roleLabels } from '@store-staff/core/messages';
import { View } from 'react-native';
import Avatar from '@/components/atoms/Avatar/Avatar';
import Card from '@/components/atoms/Card/Card';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import { useIsCrowded } from '@/hooks/scaling';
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
          <Pill icon="pause-circle-outline" label={person.erasedAt ? t('Erased') : t('Inactive')} />
        )}
        {children}
      </Row>
    </View>
  </Card>
);

export default PersonCard;
