import { LANGUAGES, t } from '@store-staff/core/language';
import FilterChips from '@/components/molecules/FilterChips/FilterChips';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { chooseLanguage } from '@/device/language';
import { useLanguage } from '@/hooks/language';

const OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }));

const choose = (language) =>
  chooseLanguage(language).catch(() => showToast(t('No connection — language not downloaded'), 'error'));

const LanguageChoice = () => (
  <FilterChips label={t('Language')} options={OPTIONS} value={useLanguage()} onChange={choose} />
);

export default LanguageChoice;
