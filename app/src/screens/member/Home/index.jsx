import { formatDate, MINUTE_MS } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useEffect } from 'react';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome, useLastHeardDay } from '@/data/home';
import LockedNotice from '@/features/payout/LockedNotice';
import PayNotice from '@/features/payout/PayNotice';
import WebAppOffers from '@/features/webApp/WebAppOffers';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import Freshness from './Freshness';
import Reminders from './Reminders';
import ReportCards from './ReportCards';
import SetUpList from './SetUpList';
import Tiles from './Tiles';
import Totals from './Totals';

const Home = () => {
  const store = useStore();
  const query = useHome();
  const { hasEnded: hasDayEnded } = useLastHeardDay();
  const { data: home, refetch } = query;
  // Colleagues pay out too, and the day ends, while the phone lies on the counter.
  useRefetchOnFocus(query, { everyMs: MINUTE_MS });
  useEffect(() => {
    if (hasDayEnded) refetch({ cancelRefetch: false });
  }, [hasDayEnded, refetch]);
  const date = home && formatDate(home.businessDate, 'long');

  // Paying and the tiles need nothing from the server, so they never wait for it.
  return (
    <Screen
      title={store.name}
      subtitle={hasDayEnded ? t('As of {date}', { date }) : date}
      onRefresh={query.refetch}
    >
      <Freshness query={query} hasDayEnded={hasDayEnded} />
      <PayNotice />
      <LockedNotice />
      {home?.backupFailing && (
        <Notice
          tone="waiting"
          icon="warning"
          title={t('The daily backup is failing')}
          message={t('Tell whoever runs the server. Until it is fixed, new records have no spare copy.')}
        />
      )}
      <Totals home={home} isStale={query.isError || hasDayEnded} />
      {home?.setUp && <SetUpList done={home.setUp} />}
      <WebAppOffers />
      {home && <ReportCards home={home} today={hasDayEnded ? undefined : home.businessDate} />}
      {home && <Reminders home={home} />}
      <Tiles home={hasDayEnded ? undefined : home} />
    </Screen>
  );
};

export default Home;
