import Screen from '../../../components/molecules/Screen/Screen';

const Profile = () => <Screen title="Profile" />;

export default Profile;
