import Screen from '../../../components/molecules/Screen/Screen';

const Approvals = () => <Screen title="Approvals" />;

export default Approvals;
