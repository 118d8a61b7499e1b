import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome } from '@/data/home';
import ExportForm from './ExportForm';

const Exports = ({ route }) => {
  const home = useHome();
  return home.data ? (
    <ExportForm today={home.data.businessDate} firstRange={route.params} />
  ) : (
    <Screen title="Export CSV">
      <QueryState query={home} />
    </Screen>
  );
};

export default Exports;
