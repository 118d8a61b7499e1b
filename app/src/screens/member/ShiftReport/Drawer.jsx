import { DRAWER_FIELDS } from '@store-staff/core/drawer';
import { t } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { afterPaint } from '@/device/afterPaint';
import { useDraftFields, useIsReadOnly } from '@/features/drafts/useDraft';
import DrawerTerms, { DrawerVerdict } from '@/features/shift/DrawerTerms';
import { memoPerLanguage } from '@/hooks/language';
import CashCounter from './CashCounter';
import FigureRow from './FigureRow';
import { useFigures } from './useFigures';

// Outcome follows every keystroke.
const Hint = memoPerLanguage(FieldMessage);

const Outcome = ({ draft, sheet, report }) => {
  const figures = useFigures(draft, sheet, report, afterPaint);
  if (!report) return <Hint hint={t('Over or short shows once your cashouts have loaded.')} />;
  if (report.status === 'locked' && !report.submittedAt) return null;
  if (figures.overShortCents === null)
    return <Hint hint={t('Over or short shows once Start, every machine and Counted are in.')} />;
  return (
    <>
      <DrawerVerdict figures={figures} settings={sheet.settings} cashouts={report.cashouts} />
      <DrawerTerms figures={figures} settings={sheet.settings} />
    </>
  );
};

const Drawer = ({ draft, chain, sheet, report, showsMissing }) => {
  const isReadOnly = useIsReadOnly(draft);
  const [isCounting, setCounting] = useState(false);
  const lacksCount = useDraftFields(
    draft,
    DRAWER_FIELDS,
    ([, counted]) => showsMissing && counted.value === null,
  );

  const count = () => {
    chain.stopTyping();
    setCounting(true);
  };

  return (
    <SectionCard title={t('My drawer')} testID="drawer">
      <FigureRow
        draft={draft}
        chain={chain}
        names={DRAWER_FIELDS}
        required={lacksCount ? ['countedCents'] : []}
      />
      <FieldMessage error={lacksCount && messages.countRequired} />
      {!isReadOnly && (
        <Button variant="soft" icon="calculator-outline" label={t('Count bills and coins')} onPress={count} />
      )}
      <Outcome draft={draft} sheet={sheet} report={report} />
      {isCounting && !isReadOnly && <CashCounter draft={draft} onClose={() => setCounting(false)} />}
    </SectionCard>
  );
};

export default memoPerLanguage(Drawer);
