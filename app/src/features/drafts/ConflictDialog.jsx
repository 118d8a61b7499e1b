import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import { conflictsOf } from './logic/draft';
import { useDraftState } from './useDraft';
import { fieldLabel, fieldValueLabel } from './wording';

// A choice is about the value that was shown. If the other phone changes it again, the question is new.
const questionOf = ({ name, theirs }) => `${name}=${theirs}`;

const ConflictDialog = ({ draft, machines, onClose }) => {
  const conflicts = conflictsOf(useDraftState(draft, (state) => state.draft));
  const [choices, setChoices] = useState({});
  const [wasRefused, setRefused] = useState(false);
  const isAnswered = conflicts.every((conflict) => choices[questionOf(conflict)]);

  const keepChosen = () => {
    if (!isAnswered) return setRefused(true);
    conflicts.forEach((conflict) => draft.resolve(conflict.name, choices[questionOf(conflict)]));
    return onClose();
  };

  return (
    <Dialog
      title={t('Changed on two phones')}
      message={t('Choose what to keep. Everything else is merged already.')}
      error={wasRefused && !isAnswered ? t('Choose one for each field') : null}
      confirm={{ label: t('Keep chosen'), onPress: keepChosen }}
      closeLabel={t('Later')}
      onClose={onClose}
    >
      {conflicts.map((conflict) => {
        const label = fieldLabel(conflict.name, machines);
        const option = (choice, words) => (
          <CheckRow
            role="radio"
            label={words}
            checked={choices[questionOf(conflict)] === choice}
            onChange={() => setChoices({ ...choices, [questionOf(conflict)]: choice })}
          />
        );
        return (
          <View key={conflict.name} role="radiogroup" aria-label={label}>
            <Text variant="strong" tone="title">
              {label}
            </Text>
            {option(
              'mine',
              t('This phone: {value}', {
                value: fieldValueLabel(conflict.name, conflict.value, conflict.text),
              }),
            )}
            {option(
              'theirs',
              t('Other phone: {value}', { value: fieldValueLabel(conflict.name, conflict.theirs) }),
            )}
          </View>
        );
      })}
    </Dialog>
  );
};

export default ConflictDialog;
