import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';
import { useHome } from '@/data/home';
import { useConfirmStaffList } from '@/data/staff';

const ReviewNotice = () => {
  const { data: home } = useHome();
  const confirm = useConfirmStaffList();
  if (!home?.staffReviewDue) return null;
  return (
    <>
      <Notice
        tone="waiting"
        icon="warning"
        title={t('This list comes from a backup')}
        message={t(
          'Deactivate anyone who has left since, and check each role. Whoever changed their password since should change it again.',
        )}
        action={{
          label: t('I have checked the list'),
          busy: confirm.isPending,
          onPress: () => confirm.mutate(),
        }}
      />
      {confirm.error && <Notice tone="bad" title={t('Not saved')} message={confirm.error.message} />}
    </>
  );
};

export default ReviewNotice;
