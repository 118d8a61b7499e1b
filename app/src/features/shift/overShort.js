import { isDrawerOff } from '@store-staff/core/drawer';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';

/** Pill props for a counted drawer. Only a difference past the store's tolerance is red. */
export const overShortLook = (cents, settings) => {
  if (cents === 0) return { tone: 'good', label: t('Right to the cent') };
  return {
    tone: isDrawerOff(cents, settings) ? 'bad' : 'neutral',
    icon: cents > 0 ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline',
    label:
      cents > 0
        ? t('{amount} over', { amount: formatMoney(cents) })
        : t('{amount} short', { amount: formatMoney(-cents) }),
  };
};
