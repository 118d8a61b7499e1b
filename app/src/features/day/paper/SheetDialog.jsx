import { t } from '@store-staff/core/language';
import { useMutation } from '@tanstack/react-query';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Dialog from '@/components/molecules/Dialog/Dialog';
import { printHtml, sharePdf } from '@/device/printing';
import { styles } from '../styles';

const describeFailure = (way, { message }) =>
  way === 'print'
    ? t('Could not print: {message}', { message })
    : t('Could not share: {message}', { message });

/** Prints `sheetOf()` or shares it as a PDF, and leads on to the same dates as CSV. */
const SheetDialog = ({ sheetOf, fileStem, paper, onExport, children, ...dialogProps }) => {
  const handOut = useMutation({
    mutationFn: (way) =>
      way === 'print' ? printHtml(sheetOf(), paper) : sharePdf(sheetOf(), `${fileStem}.pdf`, paper),
  });
  const pressing = (way) => ({
    busy: handOut.isPending && handOut.variables === way,
    onPress: () => handOut.mutate(way),
  });

  return (
    <Dialog error={handOut.error && describeFailure(handOut.variables, handOut.error)} {...dialogProps}>
      {children}
      <Row wrap>
        <Button
          compact
          style={styles.half}
          icon="share-outline"
          label={t('Share PDF')}
          {...pressing('share')}
        />
        <Button compact style={styles.half} icon="print-outline" label={t('Print')} {...pressing('print')} />
      </Row>
      <Button variant="link" icon="download-outline" label={t('Export CSV')} onPress={onExport} />
    </Dialog>
  );
};

export default SheetDialog;
