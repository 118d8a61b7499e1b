import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';
import { useIsManager } from '@/session/store';

const NoMachines = () => {
  const navigation = useNavigation();
  const isManager = useIsManager();
  return (
    <Notice
      title={t('No machines to read')}
      message={!isManager && t('A manager adds the store’s machines under Manage.')}
      action={
        isManager && { icon: 'add', label: t('Add machines'), onPress: () => navigation.navigate('Machines') }
      }
    />
  );
};

export default NoMachines;
