import { t } from '@store-staff/core/language';
import { activateNewVersion } from '@/device/browser/versions';
import OfferCard from './OfferCard';
import { useSyncFirst } from './useSyncFirst';

const UpdateOffer = () => {
  const { mutate, isPending, error } = useSyncFirst(activateNewVersion);
  // Given to `mutate`, the reload is dropped if the user has left Home meanwhile, perhaps to pay someone.
  const update = () => mutate(undefined, { onSuccess: () => window.location.reload() });
  return (
    <OfferCard
      icon="arrow-up-circle-outline"
      title={t('A new version is ready')}
      subtitle={t('It takes a moment, and you stay signed in.')}
      error={error}
      accept={{ label: t('Update'), busy: isPending, onPress: update }}
    />
  );
};

export default UpdateOffer;
