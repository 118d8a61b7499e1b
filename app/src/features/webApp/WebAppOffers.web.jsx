import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { keepStorage, useInstallWay } from '@/device/browser/installing';
import { useHasNewVersion } from '@/device/browser/versions';
import InstallOffer from './InstallOffer';
import UpdateOffer from './UpdateOffer';
import { useIsPayoutOpen } from './openPayout';

const Offer = () => {
  const hasNewVersion = useHasNewVersion();
  const installWay = useInstallWay();
  if (useIsPayoutOpen()) return null;
  if (hasNewVersion) return <UpdateOffer />;
  return installWay && <InstallOffer way={installWay} />;
};

/** Updating and installing both leave this page, so only Home offers them, and only between payouts. */
const WebAppOffers = () => {
  useEffect(() => keepStorage(), []);
  return useIsFocused() ? <Offer /> : null;
};

export default WebAppOffers;
