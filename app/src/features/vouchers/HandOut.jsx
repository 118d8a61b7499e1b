import { t } from '@store-staff/core/language';
import { useMutation } from '@tanstack/react-query';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Notice from '@/components/molecules/Notice/Notice';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useStoreApi } from '@/data/storeScope';
import { keepStillIssued } from '@/data/vouchers';
import { papers } from '@/device/papers';
import { printHtml, PRINTS_TWO_SIDED, sharePdf } from '@/device/printing';
import { useIsCrowded } from '@/hooks/scaling';
import { useStore } from '@/session/store';
import { voucherSheet, voucherTicket } from './template';

const describeFailure = ({ code, message }) =>
  code === 'no_connection'
    ? t('No connection, so it is not known what can still be paid. Try again.')
    : message;

const documentOf = (storeName, vouchers, options) =>
  vouchers.length > 1
    ? { markup: voucherSheet(storeName, vouchers, options), paper: papers.page, fileName: 'vouchers.pdf' }
    : { markup: voucherTicket(storeName, vouchers[0]), paper: papers.voucher, fileName: 'voucher.pdf' };

const send = (way, storeName, vouchers) => {
  const blankBacks = way === 'print' && PRINTS_TWO_SIDED;
  const { markup, paper, fileName } = documentOf(storeName, vouchers, { blankBacks });
  return way === 'print' ? printHtml(markup, paper) : sharePdf(markup, fileName, paper);
};

/** Share and Print: one voucher as a ticket, several as a sheet. The screen may be old, so each asks the server. */
const HandOut = ({ vouchers }) => {
  const store = useStore();
  const api = useStoreApi();
  const hasIcons = !useIsCrowded();
  const handOut = useMutation({
    mutationFn: async (way) => {
      const live = await keepStillIssued(api, vouchers);
      const spentCount = vouchers.length - live.length;
      if (spentCount > 0)
        showToast(
          t('{count, plural, one {# voucher} other {# vouchers}} left out: already redeemed or void', {
            count: spentCount,
          }),
          'info',
        );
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
          title={handOut.variables === 'print' ? t('Could not print') : t('Could not share')}
          message={describeFailure(handOut.error)}
        />
      )}
      <Row equal>
        <Button
          variant="outline"
          icon={hasIcons && 'share-outline'}
          label={t('Share')}
          {...pressing('share')}
        />
        <Button
          icon={hasIcons && 'print-outline'}
          label={vouchers.length > 1 ? t('Print {count}', { count: vouchers.length }) : t('Print')}
          {...pressing('print')}
        />
      </Row>
    </>
  );
};

export default HandOut;
