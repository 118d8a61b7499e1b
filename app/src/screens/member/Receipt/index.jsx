import Screen from '../../../components/molecules/Screen/Screen';

const Receipt = () => <Screen title="Receipt" />;

export default Receipt;
