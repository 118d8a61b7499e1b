import { t } from '@store-staff/core/language';
import Pill from '@/components/atoms/Pill/Pill';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import SettingsRow from '@/components/molecules/SettingsRow/SettingsRow';
import { useHome } from '@/data/home';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore, useUser } from '@/session/store';

const Manage = ({ navigation }) => {
  const store = useStore();
  const managedCount = useUser().stores.filter(({ role }) => role === 'manager').length;
  const home = useHome();
  const { approvalCount, deletionRequestCount } = home.data ?? {};
  useRefetchOnFocus(home);

  return (
    <Screen narrow title={t('Manage')} subtitle={store.name}>
      <SectionCard flush title={t('Money')}>
        <SettingsRow
          icon="checkmark-done-outline"
          title={t('Pending cashouts')}
          subtitle={t('Approve or reject')}
          right={
            approvalCount > 0 && (
              <Pill tone="waiting" label={t('{count} pending', { count: approvalCount })} />
            )
          }
          onPress={() => navigation.navigate('Approvals')}
        />
        <SettingsRow
          icon="qr-code-outline"
          title={t('Vouchers')}
          subtitle={t('Issue, print and void')}
          onPress={() => navigation.navigate('Vouchers')}
        />
        <SettingsRow
          icon="calendar-outline"
          title={t('Past days')}
          subtitle={t('Profit, locks and exports')}
          onPress={() => navigation.navigate('Days')}
        />
        {managedCount > 1 && (
          <SettingsRow
            icon="stats-chart-outline"
            title={t('All stores')}
            subtitle={t('Their sum, and what waits in each')}
            onPress={() => navigation.navigate('AllStores')}
          />
        )}
      </SectionCard>
      <SectionCard flush title={t('Store')}>
        <SettingsRow
          icon="hardware-chip-outline"
          title={t('Machines')}
          subtitle={t('Add, rename and deactivate')}
          onPress={() => navigation.navigate('Machines')}
        />
        <SettingsRow
          icon="folder-open-outline"
          title={t('Customer list')}
          subtitle={t('Import and export')}
          onPress={() => navigation.navigate('CustomerImport')}
        />
        <SettingsRow
          icon="people-outline"
          title={t('Staff')}
          subtitle={t('Invitations and roles')}
          right={
            deletionRequestCount > 0 && (
              <Pill
                tone="waiting"
                label={t('{count, plural, one {# request} other {# requests}}', {
                  count: deletionRequestCount,
                })}
              />
            )
          }
          onPress={() => navigation.navigate('Staff')}
        />
        <SettingsRow
          icon="options-outline"
          title={t('Settings')}
          subtitle={t('The day’s end, meters and the drawer')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SettingsRow
          icon="storefront-outline"
          title={t('Stores')}
          subtitle={t('Add, rename and switch')}
          onPress={() => navigation.navigate('Stores')}
        />
      </SectionCard>
    </Screen>
  );
};

export default Manage;
