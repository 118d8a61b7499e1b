import { msg, t, translated } from '@store-staff/core/language';
import { cashoutTypeLabels } from '@store-staff/core/messages';
import ChoiceGroup from '@/components/molecules/ChoiceGroup/ChoiceGroup';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import TextField from '@/components/molecules/TextField/TextField';
import { TYPE_ICONS } from '@/features/cashouts/cashoutLooks';
import { useField } from './useField';

const typeOptions = () =>
  Object.entries(cashoutTypeLabels).map(([value, label]) => ({ value, label, icon: TYPE_ICONS[value] }));

const TEXT_FIELDS = translated({
  note: { label: msg('Note (optional)'), hideLabel: true },
  reason: { label: msg('Reason'), hint: msg('Why there is no proof. A manager reads this.') },
});

const TypeCard = ({ type, onChange, textRef }) => {
  const name = type === 'without_proof' ? 'reason' : 'note';
  const field = useField(name);
  return (
    <SectionCard title={t('Type')}>
      <ChoiceGroup label={t('Type')} options={typeOptions()} value={type} onChange={onChange} />
      <TextField key={name} ref={textRef} {...TEXT_FIELDS[name]} {...field} enterKeyHint="done" />
    </SectionCard>
  );
};

export default TypeCard;
