import { t } from '@store-staff/core/language';
import { cashoutStatusLabels, cashoutTypeLabels } from '@store-staff/core/messages';
import { useState } from 'react';
import { View } from 'react-native';
import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const Filter = ({ title, options, value, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  // A link may name someone who paid nothing on this date.
  const chosen = value && (options.find((option) => option.value === value)?.label ?? t('One person'));
  const choose = (option) => {
    setOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <Chip
        icon="caret-down"
        label={chosen ?? title}
        aria-label={`${title}: ${chosen ?? t('All')}`}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      <Dialog visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {[{ label: t('All') }, ...options].map((option) => (
            <CheckRow
              key={option.value ?? 'all'}
              role="radio"
              label={option.label}
              checked={option.value === value}
              onChange={() => choose(option)}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
};

const Filters = ({ filter, staff, onChange }) => (
  <Row wrap>
    <Filter
      title={t('Staff')}
      options={staff}
      value={filter.staffId}
      onChange={(staffId) => onChange({ staffId })}
    />
    <Filter
      title={t('Type')}
      options={optionsOf(cashoutTypeLabels)}
      value={filter.type}
      onChange={(type) => onChange({ type })}
    />
    <Filter
      title={t('Status')}
      options={optionsOf({ ...cashoutStatusLabels, rejected: t('Rejected or reversed') })}
      value={filter.status}
      onChange={(status) => onChange({ status })}
    />
  </Row>
);

export default Filters;
