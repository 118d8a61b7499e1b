import { useRoute } from '@react-navigation/native';
import { parseVoucherCode } from '@store-staff/core/codes';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useCustomer } from '@/data/customers';
import { buzzAccepted, buzzRead, buzzRefused } from '@/device/haptics';
import { scanOf } from '@/features/payout/logic/scans';
import { useChosenCustomer, useCounter, useCounterState } from '@/features/payout/useCounter';

// The camera reports a code that stays in view about twice a second.
const OUT_OF_VIEW_MS = 1500;

const BUZZES = { issued: buzzAccepted, redeemed: buzzRefused, invalid: buzzRefused, failed: buzzRefused };

/** Connects this screen's link, camera and haptics to the counter. */
export const useRedemption = () => {
  const { customerId, orderId } = useRoute().params ?? {};
  const counter = useCounter();
  const state = useCounterState();
  const scan = scanOf(state);
  const customer = state.scanner?.customer ?? null;
  useChosenCustomer(customer?.id);

  useLayoutEffect(() => {
    counter.openScanner({ customerId, orderId });
    return counter.closeScanner;
  }, [counter, customerId, orderId]);

  const linked = useCustomer(customerId).data;
  useEffect(() => {
    if (linked) counter.customerLoaded(linked);
  }, [counter, linked]);

  useEffect(() => {
    BUZZES[scan?.status]?.();
  }, [scan?.status, scan?.text]);

  const [seesAnother, setSeesAnother] = useState(false);
  const anotherTimer = useRef(null);
  const read = (text) => {
    const code = parseVoucherCode(text);
    const held = counter.getState().scanner?.scan;
    if (counter.readCode(text)) {
      buzzRead();
      setSeesAnother(false);
    } else if (held && code && code !== held.code) {
      setSeesAnother(true);
      clearTimeout(anotherTimer.current);
      anotherTimer.current = setTimeout(() => setSeesAnother(false), OUT_OF_VIEW_MS);
    }
  };

  return { scan, customer, read, seesAnother: seesAnother && scan !== null };
};
