import Screen from '../../../components/molecules/Screen/Screen';

const Ledger = () => <Screen title="Cashouts" />;

export default Ledger;
