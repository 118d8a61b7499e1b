import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import { styles } from './styles';

/** `share` runs from 0 to 1. */
const ProgressBar = ({ label, share }) => {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.frame}
    >
      <Text variant="strong" numeric>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

export default ProgressBar;
