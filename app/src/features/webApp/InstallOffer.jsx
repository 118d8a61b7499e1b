import { t } from '@store-staff/core/language';
import Dialog from '@/components/molecules/Dialog/Dialog';
import RowContent from '@/components/molecules/RowContent/RowContent';
import { closeInstallOffer, promptToInstall } from '@/device/browser/installing';
import OfferCard from './OfferCard';
import { useSyncFirst } from './useSyncFirst';

const InstallOffer = ({ way }) => {
  // On iOS the installed app starts with storage of its own, so nothing may be left behind in the browser's.
  const sync = useSyncFirst();
  const install = () => (way === 'prompt' ? promptToInstall() : sync.mutate());
  return (
    <>
      <OfferCard
        icon="download-outline"
        title={t('Install Store Staff')}
        subtitle={t('Open it from your home screen, even with no signal.')}
        error={sync.error}
        accept={{ label: t('Install'), busy: sync.isPending, onPress: install }}
        onDecline={closeInstallOffer}
      />
      <Dialog
        visible={sync.isSuccess}
        title={t('Install in three steps')}
        closeLabel={t('Done')}
        onClose={closeInstallOffer}
      >
        <RowContent
          icon="share-outline"
          title={t('1. Tap Share')}
          subtitle={t('It is in the browser’s bar or its ••• menu.')}
        />
        <RowContent
          icon="add-circle-outline"
          title={t('2. Tap Add to Home Screen')}
          subtitle={t('Scroll down the list to find it.')}
        />
        <RowContent
          icon="log-in-outline"
          title={t('3. Open it and sign in')}
          subtitle={t('Your drafts will be there. Use the new icon from now on.')}
        />
      </Dialog>
    </>
  );
};

export default InstallOffer;
