import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';

const FOLDED_ROWS = 3;

/** The first few `rows` of a card and a way to the rest, so that a long card pushes nothing far down. */
const FoldedRows = ({ rows, showAllLabel }) => {
  const [isWhole, setWhole] = useState(false);
  if (rows.length <= FOLDED_ROWS + 1) return rows;
  return (
    <>
      {isWhole ? rows : rows.slice(0, FOLDED_ROWS)}
      <Button
        variant="link"
        label={isWhole ? t('Show fewer') : showAllLabel}
        onPress={() => setWhole(!isWhole)}
      />
    </>
  );
};

export default FoldedRows;
