import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import ActionNotice from '@/features/attempts/ActionNotice';
import { noticesOf } from './logic/notices';
import { useCounter, useCounterState } from './useCounter';

/** What became of earlier Saves, until it is dealt with. `from` and `to` pick a part of the place's notices. */
const PayNotice = ({ place = 'home', from, to }) => {
  const navigation = useNavigation();
  const counter = useCounter();
  const notices = noticesOf(useCounterState(), place).slice(from, to);

  const openVoucher = (order) =>
    place === 'scanner' ? counter.reopen(order) : navigation.navigate('Scanner', { orderId: order.id });
  const reopen = (order) => {
    counter.reopen(order);
    navigation.navigate('Cashout');
  };

  return notices.map(({ order, cashoutId, actions, ...notice }) => {
    const buttons = {
      reopen: { label: t('Open cashout'), onPress: () => reopen(order) },
      openVoucher: { label: t('Open voucher'), onPress: () => openVoucher(order) },
      openReceipt: { label: t('Open receipt'), onPress: () => navigation.navigate('Receipt', { cashoutId }) },
      dismiss: { label: t('Dismiss'), onPress: () => counter.dismiss(order) },
    };
    return <ActionNotice key={order.id} {...notice} actions={actions.map((name) => buttons[name])} />;
  });
};

export default PayNotice;
