import { addDays, formatDate } from '@store-staff/core/dates';
import { useEffect } from 'react';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Screen from '@/components/molecules/Screen/Screen';
import { useHome } from '@/data/home';
import { needsSync } from '@/features/drafts/logic/draft';
import { SHIFT_REPORT, useDrafts } from '@/features/drafts/useDraft';
import { useServerAnswer } from '@/features/drafts/useServerAnswer';
import ConfirmDate from './ConfirmDate';
import Waiting from './Waiting';

/** Opens today's report, unless yesterday's is unfinished or the server cannot say what today is. */
const OpeningDate = ({ onChooseDate }) => {
  const query = useHome();
  const answer = useServerAnswer(query);
  const today = answer === 'answered' ? query.data.businessDate : null;
  const yesterday = today && addDays(today, -1);
  const isYesterdayWaiting = useDrafts((all) =>
    all.some(({ kind, date, draft }) => kind === SHIFT_REPORT && date === yesterday && needsSync(draft)),
  );
  const owesYesterday =
    today && (isYesterdayWaiting || query.data.unfinishedShift?.businessDate === yesterday);

  useEffect(() => {
    if (today && !owesYesterday) onChooseDate(today);
  }, [today, owesYesterday, onChooseDate]);

  const content = () => {
    if (answer === 'silent' && query.data) return <ConfirmDate onChooseDate={onChooseDate} />;
    if (!owesYesterday) return <Waiting query={query} isAsking={answer !== 'silent'} />;
    return (
      <EmptyState
        icon="moon-outline"
        title="Yesterday’s report is not finished"
        message="Which one are you filling in?"
        action={{ label: `Yesterday, ${formatDate(yesterday)}`, onPress: () => onChooseDate(yesterday) }}
      >
        <Button variant="outline" label={`Today, ${formatDate(today)}`} onPress={() => onChooseDate(today)} />
      </EmptyState>
    );
  };

  return <Screen title="Shift Report">{content()}</Screen>;
};

export default OpeningDate;
