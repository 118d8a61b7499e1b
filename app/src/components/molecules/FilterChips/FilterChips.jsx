import { ScrollView } from 'react-native';
import Chip from '../../atoms/Chip/Chip';
import { styles } from './styles';

/** One line of chips that scrolls sideways, one of them chosen. `options` are `{ value, label, icon }`. */
const FilterChips = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    role="group"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.chips}
  >
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

export default FilterChips;
