import Screen from '../../../components/molecules/Screen/Screen';

const NoStore = () => <Screen title="Ask your manager to add you" />;

export default NoStore;
