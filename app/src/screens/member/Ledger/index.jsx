import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { cashoutFilterSchema } from '@store-staff/core/schemas/cashouts';
import { useState } from 'react';
import IconButton from '@/components/atoms/IconButton/IconButton';
import DatePicker from '@/components/molecules/DatePicker/DatePicker';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome } from '@/data/home';
import DayList from './DayList';
import FindById from './FindById';

// A link may hold anything. What is no filter is dropped, and the screen names what is left.
const valid = (field, value) => cashoutFilterSchema.shape[field].safeParse(value).data;

const Ledger = ({ navigation, route: { params = {} } }) => {
  const home = useHome();
  const [isPickingDate, setPickingDate] = useState(false);
  const [isFinding, setFinding] = useState(false);
  const today = home.data?.businessDate;
  const date = valid('businessDate', params.date) ?? today;
  const filter = {
    staffId: valid('staffId', params.staffId),
    type: valid('type', params.type),
    status: valid('status', params.status),
  };

  if (isFinding) return <FindById onClose={() => setFinding(false)} />;
  return (
    <Screen
      title={t('Cashouts')}
      subtitle={date && formatDate(date, date.slice(0, 4) === today?.slice(0, 4) ? 'medium' : 'withYear')}
      subtitleLabel={t('Change date')}
      onSubtitlePress={() => setPickingDate(true)}
      right={
        <IconButton
          tone="inverse"
          icon="search"
          label={t('Find by cashout ID')}
          onPress={() => setFinding(true)}
        />
      }
      scroll={false}
    >
      {date ? (
        <DayList date={date} filter={filter} onFilter={navigation.setParams} />
      ) : (
        <QueryState query={home} />
      )}
      {isPickingDate && (
        <DatePicker
          value={date}
          max={today}
          onPick={(picked) => navigation.setParams({ date: picked })}
          onClose={() => setPickingDate(false)}
        />
      )}
    </Screen>
  );
};

export default Ledger;
