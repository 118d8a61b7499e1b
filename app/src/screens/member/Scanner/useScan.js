import { parseVoucherCode } from '@store-staff/core/codes';
import { useEffect, useRef, useState } from 'react';
import { buzzAccepted, buzzRead, buzzRefused } from '@/device/haptics';

/** After Scan next, the voucher that is still in view gets this long to be put down before it is read again. */
const PUT_DOWN_MS = 2000;
// The camera reports a code that stays in view about twice a second.
const OUT_OF_VIEW_MS = 1500;

const REFUSALS = { already_redeemed: 'redeemed', voucher_invalid: 'invalid' };

/** Only the server's own refusal is a verdict on the voucher. Any other error is a look-up that failed. */
export const isVerdict = (error) => error.code in REFUSALS;

/**
 * The latch between the camera and the server: one voucher at a time, looked up once, and replaced only by a
 * tap. `scan` is null or `{ text, code, typed, status, voucher, error }`, and its `status` is checking, issued,
 * redeemed, invalid or failed. `findVoucher(code)` resolves to the voucher, or to null when it has been dealt with.
 */
export const useScan = (findVoucher) => {
  const [scan, setScan] = useState(null);
  const [seesAnother, setSeesAnother] = useState(false);
  // The camera calls again before React has drawn the last call's state.
  const held = useRef(null);
  const putDown = useRef({ text: null, timer: null });
  const anotherTimer = useRef(null);

  useEffect(
    () => () => {
      held.current = null;
    },
    [],
  );

  const hold = (next) => {
    held.current = next;
    setScan(next);
    setSeesAnother(false);
  };

  const refuse = (error) => {
    buzzRefused();
    hold({ ...held.current, status: REFUSALS[error.code] ?? 'failed', error });
  };

  const lookUp = async (text, { typed = false } = {}) => {
    const checking = { text, code: parseVoucherCode(text), typed, status: 'checking' };
    hold(checking);
    // Any other QR, such as a Wi-Fi password, is none of the server's business.
    if (!checking.code) return refuse({ code: 'voucher_invalid' });
    try {
      const voucher = await findVoucher(checking.code);
      if (held.current !== checking) return;
      if (voucher) buzzAccepted();
      hold(voucher && { ...checking, status: 'issued', voucher });
    } catch (error) {
      if (held.current === checking) refuse(error);
    }
  };

  const identityOf = (text) => parseVoucherCode(text) ?? text;

  const read = (text) => {
    if (!held.current) {
      if (identityOf(text) === putDown.current.text) return;
      buzzRead();
      lookUp(text);
    } else if (parseVoucherCode(text) && identityOf(text) !== held.current.code) {
      setSeesAnother(true);
      clearTimeout(anotherTimer.current);
      anotherTimer.current = setTimeout(() => setSeesAnother(false), OUT_OF_VIEW_MS);
    }
  };

  const clear = () => {
    if (!held.current) return;
    clearTimeout(putDown.current.timer);
    putDown.current = {
      text: identityOf(held.current.text),
      timer: setTimeout(() => (putDown.current.text = null), PUT_DOWN_MS),
    };
    hold(null);
  };

  return {
    scan,
    seesAnother,
    read,
    clear,
    refuse,
    enter: (text) => lookUp(text, { typed: true }),
    retry: () => lookUp(scan.text, scan),
    /** Puts a voucher back that was looked up before the app was closed. */
    restore: (voucher) => hold({ text: voucher.code, code: voucher.code, status: 'issued', voucher }),
  };
};
