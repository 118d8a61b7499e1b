import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@store-staff/core/dates';
import { View } from 'react-native';
import Icon from '@/components/atoms/Icon/Icon';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import { describeFinding } from './findingWording';
import { styles } from './styles';

/** A row of a `flush` card, which opens the evidence unless it stands `besideEvidence` already. */
const FindingRow = ({ finding, withDate, besideEvidence }) => {
  const navigation = useNavigation();
  const { title, who, amount, detail, link } = describeFinding(finding);
  const isAuthorKnown = besideEvidence && who === finding.staffName;
  const byline = [!isAuthorKnown && who, withDate && formatDate(finding.businessDate)]
    .filter(Boolean)
    .join(' · ');
  const words = (
    <View style={styles.words}>
      <Row between wrap style={styles.tight}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="heading" tone="bad" numeric>
          {amount}
        </Text>
      </Row>
      {byline ? <Text tone="title">{byline}</Text> : null}
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </View>
  );
  return besideEvidence ? (
    <View style={styles.row}>{words}</View>
  ) : (
    <Touchable onPress={() => navigation.navigate(link.name, link.params)} style={styles.row}>
      {words}
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Touchable>
  );
};

export default FindingRow;
