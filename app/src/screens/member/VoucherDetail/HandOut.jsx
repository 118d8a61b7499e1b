import { countOf } from '@store-staff/core/text';
import { useMutation } from '@tanstack/react-query';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Notice from '@/components/molecules/Notice/Notice';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useStoreApi } from '@/data/storeScope';
import { keepStillIssued } from '@/data/vouchers';
import { printHtml, sharePdf } from '@/device/printing';
import { useStore } from '@/session/store';
import { TICKET_SIZE_PT, voucherSheet, voucherTicket } from './template';

const NOT_CHECKED = 'No connection, so it is not known what can still be paid. Try again.';

const send = (way, storeName, vouchers) => {
  const isSheet = vouchers.length > 1;
  const markup = isSheet ? voucherSheet(storeName, vouchers) : voucherTicket(storeName, vouchers[0]);
  if (way === 'print') return printHtml(markup);
  return isSheet ? sharePdf(markup, 'vouchers.pdf') : sharePdf(markup, 'voucher.pdf', TICKET_SIZE_PT);
};

/** Share and Print: one voucher as a ticket, several as a sheet. The screen may be old, so each asks the server. */
const HandOut = ({ vouchers }) => {
  const store = useStore();
  const api = useStoreApi();
  const handOut = useMutation({
    mutationFn: async (way) => {
      const live = await keepStillIssued(api, vouchers);
      const spentCount = vouchers.length - live.length;
      if (spentCount > 0)
        showToast(`${countOf(spentCount, 'voucher')} left out: already redeemed or void`, 'info');
      if (live.length > 0) await send(way, store.name, live);
    },
  });
  const pressing = (way) => ({
    busy: handOut.isPending && handOut.variables === way,
    onPress: () => handOut.mutate(way),
  });

  return (
    <>
      {handOut.isError && (
        <Notice
          tone="bad"
          title={`Could not ${handOut.variables}`}
          message={handOut.error.code === 'no_connection' ? NOT_CHECKED : handOut.error.message}
        />
      )}
      <Row equal>
        <Button variant="outline" icon="share-outline" label="Share" {...pressing('share')} />
        <Button
          icon="print-outline"
          label={vouchers.length > 1 ? `Print ${vouchers.length}` : 'Print'}
          {...pressing('print')}
        />
      </Row>
    </>
  );
};

export default HandOut;
