import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Chip from '@/components/atoms/Chip/Chip';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import Row from '@/components/atoms/Row/Row';
import RowContent from '@/components/molecules/RowContent/RowContent';
import SearchField from '@/components/molecules/SearchField/SearchField';
import AddCustomerDialog from '../CustomerDialog/AddCustomerDialog';
import { useCustomerLine } from '../useCustomerLine';
import { useSteadySuggestions } from '../useSteadySuggestions';
import Matches from './Matches';
import { chipLabel } from './recent';
import { styles } from './styles';

const FULL = { recent: 5, matches: 5 };
const COMPACT = { recent: 2, matches: 3 };

const Chosen = ({ customer, onChange }) => {
  const lineOf = useCustomerLine();
  return (
    <RowContent
      avatarName={customer.name}
      title={customer.name}
      subtitle={lineOf(customer)}
      right={
        <Button variant="link" label={t('Change')} aria-label={t('Change customer')} onPress={onChange} />
      }
    />
  );
};

/**
 * Recent customers, search, and adding in place. `value` is the chosen customer or null, and `onChange` gets
 * the same. `onFound` follows a choice by search, and takes the open keyboard on to the next field.
 * `compact` keeps to about one row of chips, for a bottom sheet.
 */
const CustomerPicker = ({ value, onChange, onFound = Keyboard.dismiss, error, compact, searchRef }) => {
  const [text, setText] = useState('');
  const [isAdding, setAdding] = useState(false);
  const recent = useSteadySuggestions()?.recentCustomers ?? [];
  const limits = compact ? COMPACT : FULL;

  if (value) return <Chosen customer={value} onChange={() => onChange(null)} />;

  const choose = (customer, moveOn = Keyboard.dismiss) => {
    setAdding(false);
    setText('');
    onChange(customer);
    moveOn();
  };

  return (
    <View style={styles.picker}>
      <SearchField
        ref={searchRef}
        label={t('Name or phone')}
        value={text}
        onChangeText={setText}
        maxLength={200}
        invalid={Boolean(error)}
      />
      <FieldMessage error={error} />
      {text.trim() ? (
        <Matches
          text={text}
          recent={recent}
          limit={limits.matches}
          onChoose={(customer) => choose(customer, onFound)}
          onAdd={() => setAdding(true)}
        />
      ) : (
        <Row wrap role="group" aria-label={t('Recent customers')}>
          {recent.slice(0, limits.recent).map((customer) => (
            <Chip key={customer.id} label={chipLabel(customer, recent)} onPress={() => choose(customer)} />
          ))}
          <Chip
            icon="add"
            label={recent.length > 0 ? t('Add') : t('Add customer')}
            aria-label={t('Add customer')}
            onPress={() => setAdding(true)}
          />
        </Row>
      )}
      {isAdding && <AddCustomerDialog typed={text} onDone={choose} onClose={() => setAdding(false)} />}
    </View>
  );
};

export default CustomerPicker;
