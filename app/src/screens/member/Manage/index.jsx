import { countOf } from '@store-staff/core/text';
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
  const open = (screen) => () => navigation.navigate(screen);
  useRefetchOnFocus(home);

  return (
    <Screen narrow title="Manage" subtitle={store.name}>
      <SectionCard flush title="Money">
        <SettingsRow
          icon="checkmark-done-outline"
          title="Pending cashouts"
          subtitle="Approve or reject"
          right={approvalCount > 0 && <Pill tone="waiting" label={`${approvalCount} pending`} />}
          onPress={open('Approvals')}
        />
        <SettingsRow
          icon="qr-code-outline"
          title="Vouchers"
          subtitle="Issue, print and void"
          onPress={open('Vouchers')}
        />
        <SettingsRow
          icon="calendar-outline"
          title="Past days"
          subtitle="Profit, locks and exports"
          onPress={open('Days')}
        />
        {managedCount > 1 && (
          <SettingsRow
            icon="stats-chart-outline"
            title="All stores"
            subtitle="Their sum, and what waits in each"
            onPress={open('AllStores')}
          />
        )}
      </SectionCard>
      <SectionCard flush title="Store">
        <SettingsRow
          icon="hardware-chip-outline"
          title="Machines"
          subtitle="Add, rename and deactivate"
          onPress={open('Machines')}
        />
        <SettingsRow
          icon="folder-open-outline"
          title="Customer list"
          subtitle="Import and export"
          onPress={open('CustomerImport')}
        />
        <SettingsRow
          icon="people-outline"
          title="Staff"
          subtitle="Invitations and roles"
          right={
            deletionRequestCount > 0 && (
              <Pill tone="waiting" label={countOf(deletionRequestCount, 'request')} />
            )
          }
          onPress={open('Staff')}
        />
        <SettingsRow
          icon="options-outline"
          title="Settings"
          subtitle="The day’s end, meters and the drawer"
          onPress={open('Settings')}
        />
        <SettingsRow
          icon="storefront-outline"
          title="Stores"
          subtitle="Add, rename and switch"
          onPress={open('Stores')}
        />
      </SectionCard>
    </Screen>
  );
};

export default Manage;
