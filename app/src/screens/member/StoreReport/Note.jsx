import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import { NOTE } from '@/features/drafts/logic/kinds';
import NoteField from '@/features/drafts/NoteField';
import { useDraftField } from '@/features/drafts/useDraft';
import NoteCard from '@/features/shift/NoteCard';

/** Most days need none, so its field appears only when asked for. */
const Note = ({ report, draft, chain }) => {
  const { text } = useDraftField(draft, NOTE);
  const [isOpen, setOpen] = useState(false);
  if (text && !isOpen) setOpen(true);
  const open = () => {
    setOpen(true);
    chain.focus(NOTE);
  };

  if (report?.submittedAt) return <NoteCard report={report} />;
  return isOpen ? (
    <NoteField draft={draft} chain={chain} label={t('What were the expenses for?')} />
  ) : (
    <Button variant="link" icon="create-outline" label={t('Add a note')} onPress={open} />
  );
};

export default Note;
