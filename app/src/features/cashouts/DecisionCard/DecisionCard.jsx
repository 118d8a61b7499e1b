import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Pill from '@/components/atoms/Pill/Pill';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import Notice from '@/components/molecules/Notice/Notice';
import { useDecideCashout } from '@/data/cashouts';
import { useStoreApi } from '@/data/storeScope';
import { useUser } from '@/session/store';
import { describeDecision, statusPill } from '../cashoutLooks';
import { formatSavedAt } from '../savedAt';
import DecisionDialog from './DecisionDialog';
import { describeFailure } from './describeFailure';

const Card = ({ cashout }) => {
  const api = useStoreApi();
  const isOwn = useUser()?.id === cashout.staffId;
  const approval = useDecideCashout(cashout.id);
  const [isRejecting, setRejecting] = useState(false);
  const isTooLate = approval.error?.status === 409;
  const approve = () => approval.mutate({ action: 'approve' });

  return (
    <ListCard
      testID="decision-card"
      tone={statusPill(approval.data ?? cashout).tone}
      title={cashout.customerName}
      subtitle={`${formatSavedAt(cashout, 'short')} · ${cashout.staffName}`}
      right={<Text variant="total">{formatMoney(cashout.amountCents)}</Text>}
    >
      <Text>“{cashout.reason}”</Text>
      {isOwn && (
        <Row>
          <Pill icon="person-outline" label={t('Your own cashout')} />
        </Row>
      )}
      {approval.data && <Notice tone="good" title={describeDecision(approval.data)} />}
      {approval.isError && (
        <Notice
          tone={isTooLate ? 'waiting' : 'bad'}
          title={describeFailure(approval.error)}
          action={isTooLate ? { label: 'OK', onPress: () => api.invalidate() } : undefined}
        />
      )}
      {!approval.data && !isTooLate && (
        <Row equal>
          <Button
            compact
            variant="dangerOutline"
            label={t('Reject')}
            disabled={approval.isPending}
            onPress={() => setRejecting(true)}
          />
          <Button compact label={t('Approve')} busy={approval.isPending} onPress={approve} />
        </Row>
      )}
      {isRejecting && (
        <DecisionDialog cashout={cashout} action="reject" onClose={() => setRejecting(false)} />
      )}
    </ListCard>
  );
};

/** A pending cashout with Reject and Approve. The key keeps a recycled list cell from passing on its state. */
const DecisionCard = ({ cashout }) => <Card key={cashout.id} cashout={cashout} />;

export default DecisionCard;
