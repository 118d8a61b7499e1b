import Dialog from '@/components/molecules/Dialog/Dialog';
import { useReopen } from '@/data/days';

const ReopenDialog = ({ report, onClose }) => {
  const reopen = useReopen(report.businessDate);
  const { staffId, version } = report;
  const request = { staffIds: [staffId], shiftVersions: { [staffId]: version } };
  return (
    <Dialog
      title="Reopen this report?"
      message={`It returns to draft and leaves the store’s totals until ${report.staffName} submits it again.`}
      error={reopen.error?.message}
      confirm={{
        label: 'Reopen',
        busy: reopen.isPending,
        busyLabel: 'Reopening…',
        onPress: () => reopen.mutate(request, { onSuccess: onClose }),
      }}
      onClose={onClose}
    />
  );
};

export default ReopenDialog;
