import Notice from '@/components/molecules/Notice/Notice';

/** Who returned a report of either kind to draft, and why. */
const Reopened = ({ report: { reopened } }) =>
  reopened ? (
    <Notice
      tone="waiting"
      icon="arrow-undo-outline"
      title={`Reopened by ${reopened.byName} · ${reopened.atLabel}`}
      message={reopened.reason && `Reason: ${reopened.reason}`}
    />
  ) : null;

export default Reopened;
