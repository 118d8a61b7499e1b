import Screen from '../../../components/molecules/Screen/Screen';

const Stores = () => <Screen title="Stores" />;

export default Stores;
