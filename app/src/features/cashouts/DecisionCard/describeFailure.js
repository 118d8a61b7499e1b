import { t } from '@store-staff/core/language';

/** A lost reply may hide a decision that was made. Deciding again is harmless: the first one wins. */
export const describeFailure = (error) =>
  error?.code === 'no_connection' ? t('No connection — not confirmed. Try again') : error?.message;
