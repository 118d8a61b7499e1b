import { t } from '@store-staff/core/language';
import { unstable_createElement as createElement } from 'react-native-web';
import { styles } from './styles';

// The browser's own date field holds `YYYY-MM-DD` text, so no timezone enters.
const Calendar = ({ value, min, max, onChange }) =>
  createElement('input', {
    type: 'date',
    'aria-label': t('Date'),
    value,
    min,
    max,
    onChange: (event) => onChange(event.target.value),
    style: styles.field,
  });

export default Calendar;
