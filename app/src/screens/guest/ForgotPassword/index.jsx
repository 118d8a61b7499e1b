import { t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useSetUpStatus } from '@/data/account';
import MailForm from './MailForm';

const ForgotPassword = ({ navigation }) => {
  const status = useSetUpStatus();
  const title = t('Forgot password');
  const enterCode = (params) => navigation.navigate('ResetPassword', params);
  if (status.data?.sendsMail) return <MailForm title={title} enterCode={enterCode} />;
  return (
    <Screen title={title} narrow>
      <QueryState query={status}>
        {() => (
          <EmptyState
            icon="key-outline"
            title={t('Ask your manager for a reset code')}
            message={t('This server sends no mail. If you are a manager, ask whoever runs the server.')}
            action={{ label: t('action|Enter the code'), onPress: () => enterCode() }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default ForgotPassword;
