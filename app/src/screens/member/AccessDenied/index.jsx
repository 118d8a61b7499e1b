import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Screen from '@/components/molecules/Screen/Screen';
import { useStore } from '@/session/store';

const AccessDenied = () => {
  const navigation = useNavigation();
  return (
    <Screen title={t('Access denied')} subtitle={useStore()?.name}>
      <EmptyState
        icon="lock-closed-outline"
        tone="waiting"
        title={t('This is for managers')}
        message={t('Your role at this store does not include it. Ask a manager if you need it.')}
        action={{ label: t('Go to Home'), onPress: () => navigation.navigate('Home') }}
      />
    </Screen>
  );
};

export default AccessDenied;
