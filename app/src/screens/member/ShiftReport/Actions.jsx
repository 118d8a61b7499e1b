import { msg, t, translated } from '@store-staff/core/language';
import { useEffect } from 'react';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Notice from '@/components/molecules/Notice/Notice';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useSaveDraft } from '@/data/reports';
import { isSynced } from '@/features/drafts/logic/draft';
import { lookNameOf } from '@/features/drafts/syncLooks';
import { useDraftState } from '@/features/drafts/useDraft';
import { styles } from './styles';

const SAVED = translated({ synced: msg('Draft saved and synced'), empty: msg('Nothing to save yet') });

/** Why Save draft left something on this phone. */
const SaveNotice = ({ draft, save }) => {
  const lookName = useDraftState(draft, (state) => lookNameOf({ ...state, isSyncing: false }));
  const { reset, isPending, isIdle } = save;
  const isWaiting = lookName === 'waiting' || lookName === 'unreadable';

  // What a save reported is over once its figures have synced or met a notice of their own.
  useEffect(() => {
    if (!isWaiting && !isPending && !isIdle) reset();
  }, [isWaiting, isPending, isIdle, reset]);

  return (
    <>
      {isWaiting && save.error && (
        <Notice
          tone="waiting"
          icon="cloud-offline-outline"
          title={t('Not synced: {message}', { message: save.error.message })}
          message={t('It is on this phone and syncs by itself.')}
          style={styles.slimNotice}
        />
      )}
      {lookName === 'unreadable' && save.data === 'unreadable' && (
        <Notice
          tone="waiting"
          title={t('Partly synced')}
          message={t('What cannot be read stays on this phone.')}
          style={styles.slimNotice}
        />
      )}
    </>
  );
};

const Actions = ({ draft, onSubmit }) => {
  const save = useSaveDraft(draft);
  const saveNow = () =>
    save.mutate(undefined, {
      onSuccess: (state) => SAVED[state] && showToast(SAVED[state]),
      onError: ({ message }) =>
        isSynced(draft.getState().draft) &&
        showToast(t('{message}. Nothing is waiting to sync', { message }), 'info'),
    });

  return (
    <>
      <SaveNotice draft={draft} save={save} />
      <Row equal>
        <Button
          variant="outline"
          label={t('Save draft')}
          busy={save.isPending}
          busyLabel={t('Saving…')}
          onPress={saveNow}
        />
        <Button label={t('Submit')} onPress={onSubmit} />
      </Row>
    </>
  );
};

export default Actions;
