import { msg, translated } from '@store-staff/core/language';
import { SYNC_LOOKS } from '@/features/drafts/syncLooks';

/** Pill props for a shift report's status on the server. */
export const STATUS_LOOKS = translated({
  none: SYNC_LOOKS.empty,
  draft: { label: msg('Draft'), tone: 'info', icon: 'create-outline' },
  submitted: SYNC_LOOKS.submitted,
  locked: SYNC_LOOKS.locked,
});
