import Card from '@/components/atoms/Card/Card';
import TextField from '@/components/molecules/TextField/TextField';
import { memoPerLanguage } from '@/hooks/language';
import { NOTE } from './logic/kinds';
import { useIsReadOnly } from './useDraft';
import { useDraftInput } from './useDraftInput';

const NoteField = ({ draft, chain, label }) => {
  const { problem, inputProps } = useDraftInput(draft, chain, NOTE);
  return (
    <Card>
      <TextField {...inputProps} label={label} multiline error={problem} readOnly={useIsReadOnly(draft)} />
    </Card>
  );
};

export default memoPerLanguage(NoteField);
