import Screen from '../../../components/molecules/Screen/Screen';

const CustomerDetail = () => <Screen title="Customer" />;

export default CustomerDetail;
