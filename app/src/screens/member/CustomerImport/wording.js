import { t } from '@store-staff/core/language';

export const formatCount = (count) => count.toLocaleString('en-US');

export const addLabel = (count) => t('Add {count, plural, one {# customer} other {# customers}}', { count });

export const addedTitle = (count) =>
  t('{count, plural, one {# customer was added} other {# customers were added}}', { count });
