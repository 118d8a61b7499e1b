import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCustomer } from '@/data/customers';
import { useStoreApi } from '@/data/storeScope';
import { lookUpVoucher } from '@/data/vouchers';
import { useAttempt, useCashier } from '@/features/payout/cashoutAttempt';
import { usePayFlow } from '@/features/payout/usePayFlow';
import { isVerdict, useScan } from './useScan';

const UNFINISHED = ['unknown', 'retired'];

const isAbout = ({ attempt }, code) => Boolean(code) && attempt?.request.voucherCode === code;
const voucherOf = ({ request, shown }) => ({ code: request.voucherCode, amountCents: shown.amountCents });

/** A scan, its customer, and the way from there into the pay flow that every cashout shares. */
export const useRedemption = () => {
  const navigation = useNavigation();
  const customerId = useRoute().params?.customerId;
  const api = useStoreApi();
  const cashier = useCashier();
  const latest = useAttempt();
  const firstCustomer = useCustomer(customerId).data ?? null;
  // Undefined until the picker is used: the customer who was chosen before the scan stands.
  const [picked, setPicked] = useState(undefined);
  const [isCustomerMissing, setCustomerMissing] = useState(false);
  const customer = picked === undefined ? firstCustomer : picked;

  const pickCustomer = (next) => {
    setPicked(next);
    setCustomerMissing(false);
  };

  // A look-up would call one's own unanswered redemption "Already redeemed", and the customer would go unpaid.
  const findVoucher = async (code) => {
    if (isAbout(cashier.getState(), code)) {
      await cashier.settle();
      const own = cashier.getState();
      if (own.status === 'found') return null;
      if (own.status === 'unknown') {
        pickCustomer(own.attempt.shown.customer);
        return voucherOf(own.attempt);
      }
    }
    return lookUpVoucher(api, code);
  };

  const scanning = useScan(findVoucher);
  const { scan } = scanning;

  const flow = usePayFlow({
    onSaved: () => {
      if (!isAbout(cashier.getState(), scan?.code)) return;
      scanning.clear();
      pickCustomer(undefined);
      if (customerId) navigation.setParams({ customerId: undefined });
    },
    onRefused: (error) => {
      if (error.code === 'not_found') pickCustomer(null);
      if (isVerdict(error)) scanning.refuse(error);
      return isVerdict(error);
    },
  });

  const restoreKeptForm = useEffectEvent(({ status, attempt }) => {
    if (scan || !UNFINISHED.includes(status) || attempt.request.type !== 'voucher') return;
    if (customerId && customerId !== attempt.shown.customer.id) return;
    scanning.restore(voucherOf(attempt));
    pickCustomer(attempt.shown.customer);
  });
  // Once for each attempt, which after a relaunch may be read from storage only when this screen is up.
  useEffect(() => {
    const notice = (state, before) => state.attempt?.id !== before?.attempt?.id && restoreKeptForm(state);
    notice(cashier.getState());
    return cashier.store.subscribe(notice);
  }, [cashier]);

  const scanNext = () => {
    if (latest.status === 'retired' && isAbout(latest, scan?.code)) cashier.acknowledge(latest.attempt.id);
    flow.clearRefusal();
    scanning.clear();
    pickCustomer(undefined);
  };

  const confirm = () => {
    if (!customer) return setCustomerMissing(true);
    const { code, amountCents } = scan.voucher;
    flow.confirm({ type: 'voucher', customerId: customer.id, voucherCode: code }, { customer, amountCents });
  };

  return {
    scan,
    seesAnother: scanning.seesAnother,
    read: scanning.read,
    retry: scanning.retry,
    enter: (text) => {
      scanNext();
      scanning.enter(text);
    },
    scanNext,
    isUnconfirmed: latest.status === 'unknown' && isAbout(latest, scan?.code),
    customer,
    customerError: isCustomerMissing ? 'Choose the customer' : undefined,
    pickCustomer,
    confirm,
    flow,
  };
};
