import WithPeriod from '@/features/period/WithPeriod';
import Period from './Period';

const Days = () => <WithPeriod title="Past days">{(period) => <Period period={period} />}</WithPeriod>;

export default Days;
