import { useNavigation, useRoute } from '@react-navigation/native';
import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { businessDate } from '@store-staff/core/schemas/fields';
import { useEffect, useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import DatePicker from '@/components/molecules/DatePicker/DatePicker';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome } from '@/data/home';
import { useServerAnswer } from '@/hooks/useServerAnswer';

/** Asks the server which day is due. Without an answer the last known one is only proposed. */
const Opening = ({ title, onOpen }) => {
  const home = useHome({ refetchOnMount: 'always' });
  const answer = useServerAnswer(home);
  const [isPicking, setPicking] = useState(false);
  const dueDate = home.data?.storeReportDate;
  const isConfirmed = answer === 'answered' && Boolean(dueDate);

  useEffect(() => {
    if (isConfirmed) onOpen(dueDate);
  }, [isConfirmed, dueDate, onOpen]);

  return (
    <Screen title={title}>
      {dueDate && answer === 'silent' ? (
        <EmptyState
          tone="waiting"
          icon="cloud-offline-outline"
          title={t('Which day are you closing?')}
          message={t(
            'The server cannot be reached to say what day it is in the store. Check the date before you type.',
          )}
          action={{ label: t('Open {date}', { date: formatDate(dueDate) }), onPress: () => onOpen(dueDate) }}
        >
          <Button variant="outline" label={t('Another date')} onPress={() => setPicking(true)} />
        </EmptyState>
      ) : (
        <QueryState query={{ ...home, data: undefined }} />
      )}
      <DatePicker visible={isPicking} value={dueDate} onPick={onOpen} onClose={() => setPicking(false)} />
    </Screen>
  );
};

/**
 * Shows `children(date)` for the route's date, or else for the day that is due. The date lives in the route and
 * nowhere else, so neither the day's end nor a restart moves an open form.
 */
const OnRouteDate = ({ title, children }) => {
  const navigation = useNavigation();
  const { data: date } = businessDate.safeParse(useRoute().params?.date);
  return date ? (
    children(date)
  ) : (
    <Opening title={title} onOpen={(chosen) => navigation.setParams({ date: chosen })} />
  );
};

export default OnRouteDate;
