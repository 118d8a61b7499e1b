import WithPeriod from '@/features/period/WithPeriod';
import ExportForm from './ExportForm';

const Exports = () => (
  <WithPeriod title="Export CSV">{(period) => <ExportForm period={period} />}</WithPeriod>
);

export default Exports;
