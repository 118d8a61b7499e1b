import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Notice from '@/components/molecules/Notice/Notice';
import ConflictDialog from './ConflictDialog';
import { conflictsOf, refusalOf } from './logic/draft';
import RefusedNotice from './RefusedNotice';
import { lookNameOf } from './syncLooks';
import { useDraftState } from './useDraft';

const Conflicts = ({ draft, machines, count, holdsDialog }) => {
  const [isOpen, setOpen] = useState(true);
  return (
    <>
      <Notice
        tone="waiting"
        icon="git-compare-outline"
        title={t('{count, plural, one {# field} other {# fields}} changed on two phones', { count })}
        action={{ label: t('Choose what to keep'), onPress: () => setOpen(true) }}
      />
      {isOpen && !holdsDialog && (
        <ConflictDialog draft={draft} machines={machines} onClose={() => setOpen(false)} />
      )}
    </>
  );
};

/**
 * For the top of a form: a failed save on the phone, a conflict with its dialog, or a refusal.
 * `holdsDialog` keeps that dialog back while the form shows one of its own.
 */
const DraftNotices = ({ draft, machines, refusedActions, holdsDialog }) => {
  const { isUnsaved, conflictCount, isRefused } = useDraftState(draft, (state) => ({
    isUnsaved: state.saveFailed && lookNameOf(state) === 'unsaved',
    conflictCount: conflictsOf(state.draft).length,
    isRefused: refusalOf(state.draft) !== null,
  }));
  return (
    <>
      {isUnsaved && (
        <Notice
          tone="bad"
          title={t('This phone could not save your draft')}
          message={t('Its storage may be full. Keep the app open until the draft says Synced.')}
        />
      )}
      {conflictCount > 0 && (
        <Conflicts draft={draft} machines={machines} count={conflictCount} holdsDialog={holdsDialog} />
      )}
      {isRefused && (
        <RefusedNotice draft={draft} machines={machines}>
          {refusedActions}
        </RefusedNotice>
      )}
    </>
  );
};

export default DraftNotices;
