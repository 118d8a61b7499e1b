import { useRoute } from '@react-navigation/native';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome, useLastHeardDay } from '@/data/home';
import { periodOf } from './periodOf';

const NEW_DAY_POLL_MS = 5000;

/** Gives `children` the period in the screen's params. A named one moves on when the store's day ends. */
const WithPeriod = ({ title, children }) => {
  const { params } = useRoute();
  const { hasEnded } = useLastHeardDay();
  const home = useHome({ refetchInterval: hasEnded && NEW_DAY_POLL_MS });
  return home.data ? (
    children(periodOf(params, home.data.businessDate))
  ) : (
    <Screen title={title}>
      <QueryState query={home} />
    </Screen>
  );
};

export default WithPeriod;
