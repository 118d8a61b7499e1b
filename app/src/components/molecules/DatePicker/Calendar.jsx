import DateTimePicker from '@react-native-community/datetimepicker';
import { useLanguage } from '@/hooks/language';
import { useLayout } from '@/hooks/scaling';
import { colors } from '@/theme';
import { atLocalNoon, localDateOf } from './localNoon';
import { styles } from './styles';

const Calendar = ({ value, min, max, onChange }) => (
  <DateTimePicker
    testID="calendar"
    mode="date"
    display={useLayout().isNarrow ? 'spinner' : 'inline'}
    locale={useLanguage()}
    themeVariant="light"
    accentColor={colors.action}
    value={atLocalNoon(value)}
    minimumDate={atLocalNoon(min)}
    maximumDate={atLocalNoon(max)}
    onValueChange={(_event, moment) => onChange(localDateOf(moment))}
    style={styles.calendar}
  />
);

export default Calendar;
