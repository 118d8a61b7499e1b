import { t } from '@store-staff/core/language';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useSettingsQuery } from '@/data/settings';
import SettingsForm from './SettingsForm';

const Settings = () => {
  const query = useSettingsQuery();
  return query.data ? (
    <SettingsForm query={query} />
  ) : (
    <Screen title={t('Settings')}>
      <QueryState query={query} />
    </Screen>
  );
};

export default Settings;
