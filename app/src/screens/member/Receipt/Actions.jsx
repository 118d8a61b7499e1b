import { t } from '@store-staff/core/language';
import { useDeferredValue, useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { papers } from '@/device/papers';
import { printHtml } from '@/device/printing';
import { shareText } from '@/device/sharing';
import DecisionDialog from '@/features/cashouts/DecisionCard/DecisionDialog';
import { useIsCrowded } from '@/hooks/scaling';
import { useIsManager, useStore } from '@/session/store';
import { styles } from './styles';
import { ticketHtml, ticketText } from './ticket';

const Actions = ({ cashout, isCopy }) => {
  const storeName = useStore().name;
  const canReverse = useIsManager() && cashout.status === 'completed' && !cashout.dayLocked;
  const [isReversing, setReversing] = useState(false);
  const width = useIsCrowded() && styles.wholeRow;
  // What to pay is drawn first, and these buttons under it a frame later.
  if (!useDeferredValue(true, false)) return null;

  const ticket = { cashout, storeName, isCopy };

  const share = () =>
    shareText(ticketText(ticket)).then(
      (how) => how === 'copied' && showToast(t('Receipt copied')),
      () => showToast(t('The receipt could not be shared'), 'error'),
    );
  const print = () =>
    printHtml(ticketHtml(ticket), papers.roll).catch(() =>
      showToast(t('The receipt could not be printed'), 'error'),
    );

  return (
    <>
      <Row equal wrap>
        <Button variant="soft" icon="share-outline" label={t('Share')} onPress={share} style={width} />
        <Button variant="soft" icon="print-outline" label={t('Print')} onPress={print} style={width} />
      </Row>
      {canReverse && (
        <Button
          variant="dangerLink"
          icon="arrow-undo-outline"
          label={t('Reverse cashout')}
          onPress={() => setReversing(true)}
        />
      )}
      {isReversing && (
        <DecisionDialog cashout={cashout} action="reverse" onClose={() => setReversing(false)} />
      )}
    </>
  );
};

export default Actions;
