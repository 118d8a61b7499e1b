import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import { useDrafts } from '@/features/drafts/useDraft';
import { datesToOffer } from '@/features/shift/dueReport';
import ReportDatePicker from './ReportDatePicker';
import { useProposedToday } from './useProposedToday';

/** Without the server the date is only a proposal. `date` is the one that a link asked for, if any. */
const ConfirmDate = ({ date, onChooseDate }) => {
  const { home, proposed } = useProposedToday();
  const [isPicking, setPicking] = useState(false);
  const offers = useDrafts((drafts) =>
    date ? [...new Set([date, proposed ?? date])] : datesToOffer({ today: proposed, drafts, home }),
  );

  return (
    <>
      <EmptyState
        icon="calendar-outline"
        tone="waiting"
        title={t('Which date is this report for?')}
        message={t('There is no connection to check the store’s date. It is checked when your draft syncs.')}
      >
        {offers.map((offer, index) => (
          <Button
            key={offer}
            variant={index === 0 ? 'primary' : 'outline'}
            label={formatDate(offer, 'long')}
            onPress={() => onChooseDate(offer)}
          />
        ))}
        <Button variant="link" label={t('Another date')} onPress={() => setPicking(true)} />
      </EmptyState>
      {isPicking && (
        <ReportDatePicker date={offers[0]} onPick={onChooseDate} onClose={() => setPicking(false)} />
      )}
    </>
  );
};

export default ConfirmDate;
