import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import { chooseList, useSendList } from '@/data/customerList';
import { useStore } from '@/session/store';
import Outcome from './Outcome';
import { ImportProgress, PreviewProgress } from './Progress';
import Start from './Start';
import { addedTitle, addLabel } from './wording';

const CustomerImport = ({ navigation }) => {
  const store = useStore();
  const preview = useSendList({ preview: true });
  const adding = useSendList({ preview: false });
  const [choiceError, setChoiceError] = useState(null);
  const file = preview.variables;
  const outcome = adding.data ?? preview.data;
  const readError = choiceError ?? preview.error;

  const startOver = (chosen, error = null) => {
    setChoiceError(error);
    adding.reset();
    if (chosen) preview.mutate(chosen);
    else preview.reset();
  };
  const choose = () =>
    chooseList().then(
      (chosen) => chosen && startOver(chosen),
      (error) => startOver(null, error),
    );

  const actions = () => {
    if (preview.isPending) return <PreviewProgress sending={preview} />;
    if (adding.isPending) return <ImportProgress sending={adding} total={preview.data.added} />;
    if (!outcome) {
      return (
        <>
          {readError ? (
            <Notice tone="bad" title={t('The file was not read')} message={readError.message} />
          ) : null}
          <Button icon="document-text-outline" label={t('Choose a file')} onPress={choose} />
        </>
      );
    }
    return (
      <>
        {adding.isError && (
          <Notice
            tone="bad"
            title={adding.error.message}
            message={t('The import may not have finished. Try again: nobody is added twice.')}
          />
        )}
        {outcome.added === 0 && <Notice title={t('This file has nobody left to add')} />}
        {adding.data?.added > 0 && <Notice tone="good" title={addedTitle(outcome.added)} />}
        {adding.isSuccess || outcome.added === 0 ? (
          <Button label={t('Done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            icon="person-add-outline"
            label={addLabel(outcome.added)}
            onPress={() => adding.mutate(file)}
          />
        )}
        <Button variant="link" label={t('Choose another file')} onPress={choose} />
      </>
    );
  };

  return (
    <Screen narrow title={t('Import and export')} subtitle={store.name} footer={actions()}>
      {outcome ? <Outcome fileName={file.name} outcome={outcome} isDone={adding.isSuccess} /> : <Start />}
    </Screen>
  );
};

export default CustomerImport;
