import Dialog from '@/components/molecules/Dialog/Dialog';
import { useReopen } from '@/data/days';

const ReopenDialog = ({ date, version, onClose }) => {
  const reopen = useReopen(date);
  return (
    <Dialog
      title="Reopen the store report?"
      message="It becomes a draft with its figures kept, and needs submitting again before the day can be locked. Shift reports stay as they are."
      error={reopen.error?.message}
      onClose={onClose}
      confirm={{
        label: 'Reopen',
        busy: reopen.isPending,
        busyLabel: 'Reopening…',
        onPress: () => reopen.mutate({ storeReport: true, version }, { onSuccess: onClose }),
      }}
    />
  );
};

export default ReopenDialog;
