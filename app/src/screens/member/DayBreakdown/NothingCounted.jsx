import { t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';

const NothingCounted = () => (
  <EmptyState
    icon="hardware-chip-outline"
    title={t('No machine figures yet')}
    message={t('They come from shift reports, as each one is submitted. A draft never counts.')}
  />
);

export default NothingCounted;
