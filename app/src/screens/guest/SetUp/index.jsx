import { t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useSetUpStatus } from '@/data/account';
import SetUpForm from './SetUpForm';

const SetUp = ({ navigation, route }) => {
  const title = t('Set up your store');
  const status = useSetUpStatus();
  if (status.data?.isSetUp === false) return <SetUpForm title={title} linkCode={route.params?.code} />;
  return (
    <Screen title={title} narrow>
      <QueryState query={status}>
        {() => (
          <EmptyState
            role="alert"
            icon="storefront-outline"
            title={t('This server is already set up')}
            message={t('The set-up link works once. Sign in, or ask a manager for an invitation.')}
            action={{ label: t('Go to sign in'), onPress: () => navigation.popToTop() }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default SetUp;
