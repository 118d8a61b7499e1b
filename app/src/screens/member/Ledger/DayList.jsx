import { summarizeCashouts } from '@store-staff/core/cashoutTotals';
import { t } from '@store-staff/core/language';
import { useMemo } from 'react';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PagedList from '@/components/molecules/PagedList/PagedList';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import { useCashouts, useCashoutTotals } from '@/data/cashouts';
import CashoutRow from '@/features/cashouts/CashoutRow/CashoutRow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import Filters from './Filters';
import Subtotals from './Subtotals';

const NO_FILTER = { staffId: undefined, type: undefined, status: undefined };
const NO_GROUPS = [];

const renderRow = ({ item }) => <CashoutRow cashout={item} />;

const staffOf = (groups) =>
  [...new Map(groups.map(({ staffId, staffName }) => [staffId, staffName]))]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label));

const DayList = ({ date, filter, onFilter }) => {
  const list = useCashouts({ businessDate: date, ...filter });
  const totals = useCashoutTotals(date);
  const refresh = () => Promise.all([list.refetch(), totals.refetch()]);
  const pull = usePullToRefresh(refresh);
  useRefetchOnFocus(list);
  useRefetchOnFocus(totals);

  const groups = totals.data?.groups ?? NO_GROUPS;
  const staff = useMemo(() => staffOf(groups), [groups]);
  const { count } = summarizeCashouts(groups, filter);
  const isFiltered = Object.values(filter).some(Boolean);

  // The list is fetched anew for each filter, and its subtotals must be of the same moment.
  const changeFilter = (changes) => {
    onFilter(changes);
    totals.refetch();
  };

  return (
    <PagedList
      query={{ ...list, refetch: refresh }}
      header={
        <>
          {!list.isError && <StaleNotice query={totals} />}
          <Filters filter={filter} staff={staff} onChange={changeFilter} />
          {count > 0 && (
            <>
              <Subtotals groups={groups} filter={filter} staff={staff} isLocked={totals.data.locked} />
              <SectionLabel
                title={t('Newest first')}
                right={t('{count, plural, one {# cashout} other {{count} cashouts}}', { count })}
              />
            </>
          )}
        </>
      }
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={isFiltered ? t('No cashout matches') : t('No cashouts on this date')}
          message={isFiltered ? undefined : t('Tap the date above to see another.')}
          action={
            isFiltered
              ? { variant: 'soft', label: t('Show all'), onPress: () => changeFilter(NO_FILTER) }
              : undefined
          }
        />
      }
      {...pull}
    />
  );
};

export default DayList;
