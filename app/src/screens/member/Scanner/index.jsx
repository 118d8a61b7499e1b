import Screen from '../../../components/molecules/Screen/Screen';

const Scanner = () => <Screen title="Scan voucher" />;

export default Scanner;
