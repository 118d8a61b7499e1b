import Screen from '../../../components/molecules/Screen/Screen';

const Staff = () => <Screen title="Staff" />;

export default Staff;
