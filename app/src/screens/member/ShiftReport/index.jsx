import Screen from '../../../components/molecules/Screen/Screen';

const ShiftReport = () => <Screen title="Shift Report" />;

export default ShiftReport;
