import { memo } from 'react';
import Card from '@/components/atoms/Card/Card';
import TextField from '@/components/molecules/TextField/TextField';
import { NOTE } from '@/features/drafts/logic/kinds';
import { useIsReadOnly } from '@/features/drafts/useDraft';
import { useDraftInput } from '@/features/drafts/useDraftInput';

const NoteField = ({ draft, chain }) => {
  const { problem, inputProps } = useDraftInput(draft, chain, NOTE);
  return (
    <Card>
      <TextField
        {...inputProps}
        label="Note for the manager (optional)"
        multiline
        error={problem}
        readOnly={useIsReadOnly(draft)}
      />
    </Card>
  );
};

export default memo(NoteField);
