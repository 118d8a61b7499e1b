import { t } from '@store-staff/core/language';
import WithPeriod from '@/features/period/WithPeriod';
import ExportForm from './ExportForm';

const Exports = () => (
  <WithPeriod title={t('Export CSV')}>{(period) => <ExportForm period={period} />}</WithPeriod>
);

export default Exports;
