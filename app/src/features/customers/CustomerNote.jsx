import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';

const CustomerNote = ({ note }) =>
  note ? <Notice tone="waiting" icon="flag-outline" title={t('Manager’s note')} message={note} /> : null;

export default CustomerNote;
