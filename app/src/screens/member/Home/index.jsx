import Screen from '../../../components/molecules/Screen/Screen';

const Home = () => <Screen title="Home" />;

export default Home;
