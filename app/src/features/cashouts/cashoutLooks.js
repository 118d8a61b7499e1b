import { cashoutStatusLabels } from '@store-staff/core/messages';

export const TYPE_ICONS = {
  voucher: 'qr-code-outline',
  normal: 'cash-outline',
  bonus: 'gift-outline',
  without_proof: 'help-circle-outline',
};

const STATUS_LOOKS = {
  completed: { tone: 'good' },
  pending_approval: { tone: 'waiting' },
  rejected: { tone: 'bad', icon: 'close-circle' },
};

/** The props of a cashout's status pill. */
export const statusPill = ({ status, decision }) => ({
  ...STATUS_LOOKS[status],
  label: decision === 'reversed' ? 'Reversed' : cashoutStatusLabels[status],
});

const DECISION_WORDS = { approved: 'Approved', rejected: 'Rejected', reversed: 'Reversed' };

/** `Reversed by Maria at 6:50 PM: Wrong customer`, or null while nobody has decided anything. */
export const describeDecision = ({
  decision,
  selfApproved,
  decidedByName,
  decidedAtLabel,
  decisionReason,
}) => {
  if (!decision) return null;
  const who = `${selfApproved ? 'Self-approved' : DECISION_WORDS[decision]} by ${decidedByName}`;
  return `${who} at ${decidedAtLabel}${decisionReason ? `: ${decisionReason}` : ''}`;
};
