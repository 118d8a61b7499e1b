import Screen from '../../../components/molecules/Screen/Screen';

const Machines = () => <Screen title="Machines" />;

export default Machines;
