import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import { papers } from '@/device/papers';
import { printHtml, sharePdf } from '@/device/printing';
import { useStore } from '@/session/store';
import { detailedSheet, shortSheet } from './sheets';

const KINDS = [
  {
    value: 'short',
    label: 'Short',
    icon: 'receipt-outline',
    sheetOf: shortSheet,
    paper: papers.roll,
    about: 'The totals, on a narrow ticket.',
  },
  {
    value: 'detailed',
    label: 'Detailed',
    icon: 'document-text-outline',
    sheetOf: detailedSheet,
    paper: papers.page,
    about: 'The totals, with every shift and machine.',
  },
];

/** Prints the server's figures, which lack whatever is typed on this phone and has not reached it. */
const PrintDialog = ({ report, hasUnsentFigures, onExport, onClose }) => {
  const store = useStore();
  const [kind, setKind] = useState(KINDS[0].value);
  const { sheetOf, paper, about } = KINDS.find(({ value }) => value === kind);
  const mark = report.lock ? 'locked' : 'provisional';

  const handOut = useMutation({
    mutationFn: (way) => {
      const sheet = sheetOf(store.name, report);
      return way === 'print'
        ? printHtml(sheet, paper)
        : sharePdf(sheet, `store-report-${report.businessDate}-${mark}.pdf`, paper);
    },
  });
  const pressing = (way) => ({
    busy: handOut.isPending && handOut.variables === way,
    onPress: () => handOut.mutate(way),
  });

  return (
    <Dialog
      title="Print or share this day"
      error={handOut.error && `Could not ${handOut.variables}: ${handOut.error.message}`}
      onClose={onClose}
    >
      <ChoiceGroup label="Printout" options={KINDS} value={kind} onChange={setKind} />
      <Text tone="muted" align="center">
        {about} Marked {mark}.
      </Text>
      {hasUnsentFigures && (
        <Notice
          tone="waiting"
          message="Some figures on this phone have not reached the server, so the printout lacks them."
        />
      )}
      <Row equal>
        <Button compact icon="share-outline" label="Share PDF" {...pressing('share')} />
        <Button compact icon="print-outline" label="Print" {...pressing('print')} />
      </Row>
      <Button variant="link" icon="download-outline" label="Export CSV" onPress={onExport} />
    </Dialog>
  );
};

export default PrintDialog;
