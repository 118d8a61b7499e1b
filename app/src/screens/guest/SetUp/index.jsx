import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useSetUpStatus } from '@/data/account';
import SetUpForm from './SetUpForm';

const TITLE = 'Set up your store';

const SetUp = ({ navigation, route }) => {
  const status = useSetUpStatus();
  if (status.data?.isSetUp === false) return <SetUpForm title={TITLE} linkCode={route.params?.code} />;
  return (
    <Screen title={TITLE} narrow>
      <QueryState query={status}>
        {() => (
          <EmptyState
            role="alert"
            icon="storefront-outline"
            title="This server is already set up"
            message="The set-up link works once. Sign in, or ask a manager for an invitation."
            action={{ label: 'Go to sign in', onPress: () => navigation.popToTop() }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default SetUp;
