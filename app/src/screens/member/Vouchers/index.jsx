import Screen from '../../../components/molecules/Screen/Screen';

const Vouchers = () => <Screen title="Vouchers" />;

export default Vouchers;
