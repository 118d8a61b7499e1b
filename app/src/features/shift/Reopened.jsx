import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';

/** Who returned a report of either kind to draft, and why. */
const Reopened = ({ report: { reopened } }) =>
  reopened ? (
    <Notice
      tone="waiting"
      icon="arrow-undo-outline"
      title={t('Reopened by {byName} · {time}', { byName: reopened.byName, time: reopened.atLabel })}
      message={reopened.reason && t('Reason: {reason}', { reason: reopened.reason })}
    />
  ) : null;

export default Reopened;
