import { useEffect } from 'react';
import Button from '../../../components/atoms/Button/Button';
import Row from '../../../components/atoms/Row/Row';
import Notice from '../../../components/molecules/Notice/Notice';
import { useSaveDraft } from '../../../data/shifts';
import { useDraftState } from '../../../state/drafts';
import { isSynced } from '../../../state/drafts/logic/draft';
import { showToast } from '../../../utils/toast';
import { styles } from './styles';

const SAVED = { synced: 'Draft saved and synced', empty: 'Nothing to save yet' };

const LEFT_BEHIND = {
  unreadable: 'What cannot be read stays on this phone until you correct it',
  conflict: 'Fields that were changed on two phones wait for your choice',
  waiting: 'The latest figures follow in a moment',
};

const Actions = ({ draft, onSubmit }) => {
  const { isAllSynced, saveFailed } = useDraftState(draft, (state) => ({
    isAllSynced: isSynced(state.draft),
    saveFailed: state.saveFailed,
  }));
  const save = useSaveDraft(draft);
  const { reset } = save;
  // What an earlier save said is not about figures that are typed after everything has synced.
  useEffect(() => {
    if (!isAllSynced) reset();
  }, [isAllSynced, reset]);

  const saveNow = () =>
    save.mutate(undefined, {
      onSuccess: (state) => SAVED[state] && showToast(SAVED[state]),
      onError: (error) =>
        isSynced(draft.getState().draft) && showToast(`${error.message}. Nothing is waiting to sync`),
    });
  const kept = saveFailed
    ? 'This phone could not save it either'
    : 'It is saved on this phone and syncs by itself';

  return (
    <>
      {!isAllSynced && save.error && (
        <Notice
          tone={saveFailed ? 'bad' : 'waiting'}
          icon="cloud-offline-outline"
          title={`Not synced: ${save.error.message}`}
          message={kept}
          style={styles.slimNotice}
        />
      )}
      {!isAllSynced && LEFT_BEHIND[save.data] && (
        <Notice
          tone="waiting"
          title="Partly synced"
          message={LEFT_BEHIND[save.data]}
          style={styles.slimNotice}
        />
      )}
      <Row equal>
        <Button
          variant="outline"
          label="Save draft"
          busy={save.isPending}
          busyLabel="Saving…"
          onPress={saveNow}
        />
        <Button label="Submit" onPress={onSubmit} />
      </Row>
    </>
  );
};

export default Actions;
