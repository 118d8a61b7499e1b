import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';

/** A few chips, one of them chosen. `options` are `{ value, label, icon }`. */
const FilterChips = ({ label, options, value, onChange }) => (
  <Row wrap role="group" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);

export default FilterChips;
