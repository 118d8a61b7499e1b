import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Notice from '@/components/molecules/Notice/Notice';
import { useOpenIssue } from '@/data/voucherIssue';
import IssueDialog from './IssueDialog';
import { describeVouchers } from './wording';

const IssueBar = () => {
  const navigation = useNavigation();
  const { openIssue, dismiss } = useOpenIssue();
  const [isIssuing, setIssuing] = useState(false);

  const showIssued = ({ items, replayed }) => {
    setIssuing(false);
    const [{ id, clientRequestId }] = items;
    const origin = replayed ? { replayed } : {};
    if (items.length === 1) navigation.navigate('VoucherDetail', { voucherId: id, ...origin });
    else navigation.navigate('VoucherBatch', { batchId: clientRequestId, ...origin });
  };

  return (
    <>
      {openIssue && !isIssuing && (
        <Notice
          tone="waiting"
          title={`Issuing ${describeVouchers(openIssue)} was not confirmed`}
          message="Trying again cannot issue twice. If it went through, it is in the list below."
        >
          <Row wrap>
            <Button variant="link" label="Try again" onPress={() => setIssuing(true)} />
            <Button variant="link" label="Dismiss" onPress={dismiss} />
          </Row>
        </Notice>
      )}
      <Button icon="add" label="Issue vouchers" onPress={() => setIssuing(true)} />
      {isIssuing && (
        <IssueDialog openIssue={openIssue} onIssued={showIssued} onClose={() => setIssuing(false)} />
      )}
    </>
  );
};

export default IssueBar;
