import { invalidFields } from '#core/errors';
import { t } from '#core/language';

const knownTimezone = (timeZone) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
};

export const checkedTimezone = (typed) => {
  // Intl also takes abbreviations, and not as people mean them: BST is Bangladesh, and EST has no summer time.
  const known = /\/|^(UTC|GMT)$/i.test(typed) && knownTimezone(typed);
  if (!known) throw invalidFields({ timezone: t('Choose a timezone like America/New_York') });
  // It swaps some names for their old spelling (Kolkata for Calcutta), so take only its letter case.
  return known.toLowerCase() === typed.toLowerCase() ? known : typed;
};
