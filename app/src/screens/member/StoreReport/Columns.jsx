import { View } from 'react-native';
import { useLayout } from '@/hooks/scaling';
import { styles } from './styles';

/** Two stacks of cards: side by side on a tablet, and one under the other on a phone. */
const Columns = ({ first, second }) => {
  const isWide = useLayout().columns > 1;
  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      <View style={[styles.stack, isWide && styles.column]}>{first}</View>
      <View style={[styles.stack, isWide && styles.column]}>{second}</View>
    </View>
  );
};

export default Columns;
