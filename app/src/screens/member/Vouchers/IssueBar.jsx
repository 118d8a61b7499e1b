import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import Button from '@/components/atoms/Button/Button';
import { useStoreApi } from '@/data/storeScope';
import { noteVouchersIssued } from '@/data/vouchers';
import ActionNotice from '@/features/attempts/ActionNotice';
import { canAcknowledge } from '@/features/attempts/attempts';
import { issueNoticeOf } from '@/features/vouchers/issuer';
import { useIssuer } from '@/features/vouchers/useIssuer';
import IssueDialog from './IssueDialog';

/** The way to issue vouchers. It opens them once they are issued, and says so while that is in doubt. */
const IssueBar = () => {
  const navigation = useNavigation();
  const api = useStoreApi();
  const issuer = useIssuer();
  const state = useStore(issuer.store);
  const [isIssuing, setIssuing] = useState(false);
  const { status } = state;
  const result = canAcknowledge(state) && state.result;
  const notice = issueNoticeOf(state);

  useFocusEffect(
    useCallback(() => {
      if (!result) return;
      const [{ id, clientRequestId }] = result.items;
      const origin = status === 'found' ? { replayed: true } : {};
      noteVouchersIssued(api, result.items);
      setIssuing(false);
      if (result.items.length === 1) navigation.navigate('VoucherDetail', { voucherId: id, ...origin });
      else navigation.navigate('VoucherBatch', { batchId: clientRequestId, ...origin });
      issuer.acknowledge();
    }, [api, issuer, navigation, result, status]),
  );

  const open = () => setIssuing(true);
  const actions = [
    { label: t('Try again'), onPress: open },
    { label: t('Dismiss'), onPress: () => issuer.dismiss(notice.order) },
  ];

  return (
    <>
      {notice && !isIssuing && (
        <ActionNotice
          tone="waiting"
          title={notice.title}
          message={notice.message}
          actions={notice.order ? actions : []}
        />
      )}
      <Button icon="add" label={t('Issue vouchers')} onPress={open} />
      {isIssuing && (
        <IssueDialog
          start={(notice?.order ?? state.unsaved[0])?.request}
          notice={notice}
          isBusy={state.isSaving}
          onIssue={(request) => issuer.save({ request })}
          onClose={() => setIssuing(false)}
        />
      )}
    </>
  );
};

export default IssueBar;
