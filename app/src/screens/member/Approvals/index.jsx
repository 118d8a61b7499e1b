import { useIsFocused } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Text from '@/components/atoms/Text/Text';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import { useCashouts } from '@/data/cashouts';
import DecisionCard from '@/features/cashouts/DecisionCard/DecisionCard';
import { useStore } from '@/session/store';

const Approvals = () => {
  const store = useStore();
  const pending = useCashouts({ status: 'pending_approval' }, { enabled: useIsFocused() });
  return (
    <Screen title={t('Pending cashouts')} subtitle={store.name} scroll={false}>
      <PagedList
        query={pending}
        header={
          pending.data?.length > 0 && (
            <Text tone="muted">
              {t('Approving adds a cashout to the Payout of whoever recorded it. Nobody pays again.')}
            </Text>
          )
        }
        renderItem={({ item }) => <DecisionCard cashout={item} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="good"
            title={t('Nothing to decide')}
            message={t('Cashouts without proof wait here for a manager.')}
          />
        }
      />
    </Screen>
  );
};

export default Approvals;
