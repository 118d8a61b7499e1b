import { t } from '@store-staff/core/language';
import Text from '@/components/atoms/Text/Text';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';

/** The note of a report of either kind, to read. */
const NoteCard = ({ report: { note } }) =>
  note ? (
    <SectionCard title={t('Note')}>
      <Text>{note}</Text>
    </SectionCard>
  ) : null;

export default NoteCard;
