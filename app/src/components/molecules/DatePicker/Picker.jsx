import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { businessDate } from '@store-staff/core/schemas/fields';
import { useState } from 'react';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Calendar from './Calendar';

const problemWith = (date, min, max) => {
  if (!businessDate.safeParse(date).success) return t('Enter a whole date');
  if (min && date < min) return t('The earliest date is {date}', { date: formatDate(min, 'withYear') });
  if (max && date > max) return t('The latest date is {date}', { date: formatDate(max, 'withYear') });
  return null;
};

const Picker = ({ title, value, min, max, onPick, onClose }) => {
  const [date, setDate] = useState(value);
  const [wasRefused, setRefused] = useState(false);
  const problem = problemWith(date, min, max);

  const choose = () => {
    if (problem) return setRefused(true);
    onClose();
    return onPick(date);
  };

  return (
    <Dialog
      title={title}
      error={wasRefused && problem}
      confirm={{ label: t('Choose'), onPress: choose }}
      onClose={onClose}
    >
      <Calendar value={date} min={min} max={max} onChange={setDate} />
    </Dialog>
  );
};

export default Picker;
