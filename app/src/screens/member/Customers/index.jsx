import Screen from '../../../components/molecules/Screen/Screen';

const Customers = () => <Screen title="Customers" />;

export default Customers;
