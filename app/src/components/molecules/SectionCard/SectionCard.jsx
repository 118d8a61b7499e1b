import { View } from 'react-native';
import Card from '@/components/atoms/Card/Card';
import Gradient from '@/components/atoms/Gradient/Gradient';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';

const SectionCard = ({ title, right, flush, children, ...props }) => (
  <Card flush style={styles.card} {...props}>
    <Gradient style={styles.band}>
      <Text role="heading" aria-level={2} variant="label" tone="inverse" style={styles.title}>
        {title}
      </Text>
      {right ? (
        <Text variant="caption" weight="bold" tone="inverse" numeric>
          {right}
        </Text>
      ) : null}
    </Gradient>
    <View style={!flush && styles.body}>{children}</View>
  </Card>
);

export default SectionCard;
