import Screen from '../../../components/molecules/Screen/Screen';

const StoreReport = () => <Screen title="Store Report" />;

export default StoreReport;
