import { useMutation } from '@tanstack/react-query';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Notice from '@/components/molecules/Notice/Notice';
import { printHtml, sharePdf } from '@/device/printing';
import { useStore } from '@/session/store';
import { TICKET_SIZE_PT, voucherSheet, voucherTicket } from './template';

/** Share and Print: one voucher as a ticket, several as a sheet. */
const HandOut = ({ vouchers }) => {
  const store = useStore();
  const isSheet = vouchers.length > 1;
  const markup = () =>
    isSheet ? voucherSheet(store.name, vouchers) : voucherTicket(store.name, vouchers[0]);
  const handOut = useMutation({
    mutationFn: (way) => {
      if (way === 'print') return printHtml(markup());
      return isSheet ? sharePdf(markup(), 'vouchers.pdf') : sharePdf(markup(), 'voucher.pdf', TICKET_SIZE_PT);
    },
  });
  const pressing = (way) => ({
    busy: handOut.isPending && handOut.variables === way,
    onPress: () => handOut.mutate(way),
  });

  return (
    <>
      {handOut.isError && (
        <Notice tone="bad" title={`Could not ${handOut.variables}`} message={handOut.error.message} />
      )}
      <Row equal>
        <Button variant="outline" icon="share-outline" label="Share" {...pressing('share')} />
        <Button
          icon="print-outline"
          label={isSheet ? `Print ${vouchers.length}` : 'Print'}
          {...pressing('print')}
        />
      </Row>
    </>
  );
};

export default HandOut;
