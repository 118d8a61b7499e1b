import Screen from '../../../components/molecules/Screen/Screen';

const Cashout = () => <Screen title="Cashout" />;

export default Cashout;
