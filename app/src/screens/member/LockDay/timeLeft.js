import { t } from '@store-staff/core/language';

/** What locking today costs, with that many minutes of it left. */
export const describeTimeLeft = (minutesLeft) => {
  const [hours, minutes] = [Math.floor(minutesLeft / 60), minutesLeft % 60];
  if (hours === 0)
    return t('No cashout can be paid for the next {minutes, plural, one {# minute} other {# minutes}}', {
      minutes,
    });
  if (minutes === 0)
    return t('No cashout can be paid for the next {hours, plural, one {# hour} other {# hours}}', { hours });
  return t(
    'No cashout can be paid for the next {hours, plural, one {# hour} other {# hours}} {minutes, plural, one {# minute} other {# minutes}}',
    { hours, minutes },
  );
};
