import { t } from '@store-staff/core/language';
import Picker from './Picker';

/**
 * Asks for a date. `value`, `min`, `max` and what `onPick` gets are store-calendar text (`YYYY-MM-DD`).
 * `onClose` follows a pick as well as a cancel.
 */
const DatePicker = ({ visible = true, title = t('Choose a date'), ...props }) =>
  visible ? <Picker title={title} {...props} /> : null;

export default DatePicker;
