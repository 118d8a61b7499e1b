import { msg, translated } from '@store-staff/core/language';
import { isClosed, syncStateOf } from './logic/draft';

const ON_PHONE = translated({ label: msg('On this phone'), tone: 'waiting', icon: 'cloud-offline-outline' });

/** Pill props for each state of a report. */
export const SYNC_LOOKS = translated({
  empty: { label: msg('Not started'), tone: 'neutral' },
  synced: { label: msg('Synced'), tone: 'info', icon: 'cloud-done-outline' },
  syncing: { label: msg('Syncing'), tone: 'info', icon: 'cloud-upload-outline' },
  waiting: ON_PHONE,
  unreadable: ON_PHONE,
  conflict: { label: msg('Needs a choice'), tone: 'waiting', icon: 'git-compare-outline' },
  refused: { label: msg('Not accepted'), tone: 'bad' },
  unsaved: { label: msg('Not saved'), tone: 'bad' },
  submitted: { label: msg('Submitted'), tone: 'good' },
  locked: { label: msg('Locked'), tone: 'neutral', icon: 'lock-closed' },
});

export const lookNameOf = ({ draft, isSyncing, syncFailed, saveFailed }) => {
  if (isClosed(draft)) return draft.status;
  const state = syncStateOf(draft);
  if (saveFailed && state !== 'synced' && state !== 'empty') return 'unsaved';
  // Typing is sent after a pause, which must not look like a lost connection.
  return state === 'waiting' && (isSyncing || !syncFailed) ? 'syncing' : state;
};
