import { t } from '@store-staff/core/language';
import { useEffect } from 'react';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome } from '@/data/home';
import { useDrafts } from '@/features/drafts/useDraft';
import { dateToOpen } from '@/features/shift/dueReport';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import ConfirmDate from './ConfirmDate';
import Waiting from './Waiting';

/** Asks the server which report is due and opens it, or asks the user where the server cannot say. */
const OpeningDate = ({ openDate, isHidden, onChooseDate }) => {
  const query = useHome();
  const answer = useServerAnswer(query);
  const home = answer === 'answered' ? query.data : undefined;
  const date = useDrafts((drafts) => dateToOpen({ openDate, drafts, home }));

  useEffect(() => {
    if (date) onChooseDate(date);
  }, [date, onChooseDate]);

  if (isHidden) return null;
  return (
    <Screen title={t('header|Shift Report')}>
      {answer === 'silent' && query.data ? (
        <ConfirmDate onChooseDate={onChooseDate} />
      ) : (
        <Waiting query={query} isAsking={answer !== 'silent'} />
      )}
    </Screen>
  );
};

export default OpeningDate;
