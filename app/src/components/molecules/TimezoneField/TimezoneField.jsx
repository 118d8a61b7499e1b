import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { View } from 'react-native';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import SelectBox from '@/components/atoms/SelectBox/SelectBox';
import Text from '@/components/atoms/Text/Text';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import SearchField from '@/components/molecules/SearchField/SearchField';
import { styles } from './styles';
import { describeTimezone, findTimezones } from './timezones';

const MAX_SHOWN = 7;

const Picker = ({ value, onChoose, onClose }) => {
  const [typed, setTyped] = useState('');
  const found = findTimezones(typed);
  return (
    <Dialog title={t('Choose a timezone')} closeLabel={t('Cancel')} onClose={onClose}>
      <SearchField label={t('Search by city')} value={typed} onChangeText={setTyped} />
      <View style={styles.results}>
        <View role="radiogroup" aria-label={t('Timezones')}>
          {found.slice(0, MAX_SHOWN).map((timezone) => (
            <CheckRow
              key={timezone}
              role="radio"
              label={describeTimezone(timezone)}
              checked={timezone === value}
              onChange={() => onChoose(timezone)}
            />
          ))}
        </View>
        {found.length === 0 && (
          <Text tone="muted">{t('No match. Try the nearest large city that keeps the same time.')}</Text>
        )}
        {found.length > MAX_SHOWN && (
          <Text variant="caption" tone="muted">
            {t('Type to search {count} more', { count: found.length - MAX_SHOWN })}
          </Text>
        )}
      </View>
    </Dialog>
  );
};

/** Takes a text field's props, so that `<FormField as={TimezoneField} />` binds it. */
const TimezoneField = ({ ref, label = t('Timezone'), hideLabel, value, onChangeText, error }) => {
  const [isOpen, setOpen] = useState(false);
  const shown = value ? describeTimezone(value) : t('Choose…');
  const choose = (timezone) => {
    onChangeText(timezone);
    setOpen(false);
  };
  return (
    <View style={styles.field}>
      {hideLabel ? null : (
        <Text variant="strong" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <SelectBox ref={ref} label={label} shown={shown} onPress={() => setOpen(true)} />
      <FieldMessage error={error} hint={t('Dates and times follow this clock, on every phone.')} />
      {isOpen && <Picker value={value} onChoose={choose} onClose={() => setOpen(false)} />}
    </View>
  );
};

export default TimezoneField;
