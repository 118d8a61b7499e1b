import { fileStemOf } from '@store-staff/core/fileNames';
import { msg, t, translated } from '@store-staff/core/language';
import { useState } from 'react';
import Text from '@/components/atoms/Text/Text';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import Notice from '@/components/molecules/Notice/Notice';
import { papers } from '@/device/papers';
import SheetDialog from '@/features/day/paper/SheetDialog';
import { useStore } from '@/session/store';
import { detailedSheet, shortSheet } from './sheets';

const KINDS = translated([
  {
    value: 'short',
    label: msg('printout|Short'),
    icon: 'receipt-outline',
    sheetOf: shortSheet,
    paper: papers.roll,
    about: msg('The totals, on a narrow ticket.'),
  },
  {
    value: 'detailed',
    label: msg('Detailed'),
    icon: 'document-text-outline',
    sheetOf: detailedSheet,
    paper: papers.page,
    about: msg('The totals, with every shift and machine.'),
  },
]);

/** Prints the server's figures, which lack whatever is typed on this phone and has not reached it. */
const PrintDialog = ({ report, hasUnsentFigures, onExport, onClose }) => {
  const store = useStore();
  const [kind, setKind] = useState(KINDS[0].value);
  const { sheetOf, paper, about } = KINDS.find(({ value }) => value === kind);
  const mark = report.lock ? 'locked' : 'provisional';

  return (
    <SheetDialog
      title={t('Print or share this day')}
      sheetOf={() => sheetOf(store.name, report)}
      fileStem={fileStemOf(store.name, `store-report-${report.businessDate}-${mark}`)}
      paper={paper}
      onExport={onExport}
      onClose={onClose}
    >
      <ChoiceGroup label={t('Printout')} options={KINDS} value={kind} onChange={setKind} />
      <Text tone="muted" align="center">
        {about} {report.lock ? t('Marked locked.') : t('Marked provisional.')}
      </Text>
      {hasUnsentFigures && (
        <Notice
          tone="waiting"
          message={t('Some figures on this phone have not reached the server, so the printout lacks them.')}
        />
      )}
    </SheetDialog>
  );
};

export default PrintDialog;
