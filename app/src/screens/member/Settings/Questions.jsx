import { msg, t, translated } from '@store-staff/core/language';
import { LATEST_DAY_END_HOUR } from '@store-staff/core/settings';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';
import SelectBox from '@/components/atoms/SelectBox/SelectBox';
import Text from '@/components/atoms/Text/Text';
import Dialog from '@/components/molecules/Dialog/Dialog';
import { useIsCrowded } from '@/hooks/scaling';
import { styles } from './styles';
import { describeDayEnd, YES_NO_QUESTIONS } from './wording';

const hourLabel = (hour) => (hour === 0 ? t('Midnight') : `${hour} AM`);
const hours = () => Array.from({ length: LATEST_DAY_END_HOUR + 1 }, (_, hour) => [hour, hourLabel(hour)]);
const YES_OR_NO = translated([
  [true, msg('Yes')],
  [false, msg('No')],
]);

/** `effect` says what the chosen answer does. */
export const Question = ({ title, effect, children }) => (
  <View role="group" aria-label={title} style={styles.question}>
    <Text weight="bold" tone="title">
      {title}
    </Text>
    {children}
    {effect ? (
      <Text tone="muted" aria-live="polite">
        {effect}
      </Text>
    ) : null}
  </View>
);

const Answers = ({ options, field: { value, onChange } }) => {
  const style = useIsCrowded() ? styles.half : styles.third;
  return (
    <Row wrap>
      {options.map(([answer, label]) => (
        <Chip
          key={String(answer)}
          label={label}
          selected={answer === value}
          onPress={() => onChange(answer)}
          style={style}
        />
      ))}
    </Row>
  );
};

export const DayEndQuestion = ({ control }) => {
  const { field } = useController({ control, name: 'dayEndsAtHour' });
  const [isOpen, setOpen] = useState(false);
  const title = t('By when is the night’s last report in?');
  const choose = (hour) => {
    field.onChange(hour);
    setOpen(false);
  };
  return (
    <Question title={title} effect={describeDayEnd(field.value)}>
      <SelectBox label={title} shown={hourLabel(field.value)} onPress={() => setOpen(true)} />
      <Dialog
        visible={isOpen}
        title={title}
        message={t('Choose a time well after closing.')}
        closeLabel={t('Cancel')}
        onClose={() => setOpen(false)}
      >
        <Answers options={hours()} field={{ value: field.value, onChange: choose }} />
      </Dialog>
    </Question>
  );
};

export const YesNoQuestion = ({ control, name }) => {
  const { field } = useController({ control, name });
  const { title, yes, no } = YES_NO_QUESTIONS[name];
  return (
    <Question title={title} effect={field.value ? yes : no}>
      <Answers options={YES_OR_NO} field={field} />
    </Question>
  );
};
