import Screen from '../../../components/molecules/Screen/Screen';

const Days = () => <Screen title="Past days" />;

export default Days;
