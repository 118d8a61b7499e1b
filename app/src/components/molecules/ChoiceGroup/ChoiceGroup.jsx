import { View } from 'react-native';
import ChoiceTile from '@/components/atoms/ChoiceTile/ChoiceTile';
import { useLayout } from '@/hooks/scaling';
import { styles } from './styles';

const TWO_BY_TWO_FROM_FONT_SCALE = 1.25;
const MOST_IN_ONE_ROW = 4;

/** One choice among a few tiles. `options` are `{ value, label, icon }`. */
const ChoiceGroup = ({ label, options, value, onChange, disabled }) => {
  const { fontScale } = useLayout();
  const usualWidth = options.length > MOST_IN_ONE_ROW ? styles.third : styles.share;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <ChoiceTile
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={fontScale >= TWO_BY_TWO_FROM_FONT_SCALE ? styles.half : usualWidth}
        />
      ))}
    </View>
  );
};

export default ChoiceGroup;
