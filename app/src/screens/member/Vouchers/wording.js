import { t } from '@store-staff/core/language';

export const describeIssue = ({ issuedByName, issuedAtLabel }) =>
  t('By {name} · {time}', { name: issuedByName, time: issuedAtLabel });

export const voidFailure = (error) =>
  error?.code === 'no_connection'
    ? t('No connection — voiding was not confirmed. Try again')
    : error?.message;
