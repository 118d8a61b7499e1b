import { reportStatusLabels } from '@store-staff/core/messages';
import { isClosed, syncStateOf } from './logic/draft';

const ON_PHONE = { label: 'On this phone', tone: 'waiting', icon: 'cloud-offline-outline' };

/** Pill props for each state of a report. */
export const SYNC_LOOKS = {
  empty: { label: 'Not started', tone: 'neutral' },
  synced: { label: 'Synced', tone: 'info', icon: 'cloud-done-outline' },
  syncing: { label: 'Syncing', tone: 'info', icon: 'cloud-upload-outline' },
  waiting: ON_PHONE,
  unreadable: ON_PHONE,
  conflict: { label: 'Needs a choice', tone: 'waiting', icon: 'git-compare-outline' },
  refused: { label: 'Not accepted', tone: 'bad' },
  unsaved: { label: 'Not saved', tone: 'bad' },
  submitted: { label: reportStatusLabels.submitted, tone: 'good' },
  locked: { label: reportStatusLabels.locked, tone: 'neutral', icon: 'lock-closed' },
};

export const lookNameOf = ({ draft, isSyncing, saveFailed }) => {
  if (isClosed(draft)) return draft.status;
  const state = syncStateOf(draft);
  if (saveFailed && state !== 'synced' && state !== 'empty') return 'unsaved';
  return isSyncing && state === 'waiting' ? 'syncing' : state;
};
