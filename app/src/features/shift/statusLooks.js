import { reportStatusLabels } from '@store-staff/core/messages';
import { SYNC_LOOKS } from '@/features/drafts/syncLooks';

/** Pill props for a shift report's status on the server. */
export const STATUS_LOOKS = {
  none: SYNC_LOOKS.empty,
  draft: { label: reportStatusLabels.draft, tone: 'info', icon: 'create-outline' },
  submitted: SYNC_LOOKS.submitted,
  locked: SYNC_LOOKS.locked,
};
