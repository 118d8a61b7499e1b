import { t } from '@store-staff/core/language';
import WithPeriod from '@/features/period/WithPeriod';
import Period from './Period';

const Days = () => <WithPeriod title={t('Past days')}>{(period) => <Period period={period} />}</WithPeriod>;

export default Days;
