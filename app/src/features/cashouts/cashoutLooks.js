import { t } from '@store-staff/core/language';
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
  label: decision === 'reversed' ? t('Reversed') : cashoutStatusLabels[status],
});

const DECISIONS = {
  approved: (name, time) => t('Approved by {name} at {time}', { name, time }),
  selfApproved: (name, time) => t('Self-approved by {name} at {time}', { name, time }),
  rejected: (name, time) => t('Rejected by {name} at {time}', { name, time }),
  reversed: (name, time) => t('Reversed by {name} at {time}', { name, time }),
};

/** `Reversed by Maria at 6:50 PM: Wrong customer`, or null while nobody has decided anything. */
export const describeDecision = ({
  decision,
  selfApproved,
  decidedByName,
  decidedAtLabel,
  decisionReason,
}) => {
  if (!decision) return null;
  const decided = DECISIONS[selfApproved ? 'selfApproved' : decision](decidedByName, decidedAtLabel);
  return decisionReason ? `${decided}: ${decisionReason}` : decided;
};
