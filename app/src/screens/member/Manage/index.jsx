import Screen from '../../../components/molecules/Screen/Screen';

const Manage = () => <Screen title="Manage" />;

export default Manage;
