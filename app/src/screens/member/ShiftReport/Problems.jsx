import { countOf } from '@store-staff/core/text';
import Notice from '@/components/molecules/Notice/Notice';
import { conflictsOf, shownField } from '@/features/drafts/logic/draft';
import { entriesOf, unreadableFields } from '@/features/drafts/logic/shiftForm';
import { useDraftState } from '@/features/drafts/useDraft';
import { styles } from './styles';

const wordProblems = (draft, sheet) => {
  const entries = entriesOf(draft, sheet);
  const missing = entries.filter(({ isMissing }) => isMissing);
  const back = entries.filter(({ goneBack }) => goneBack.length > 0);
  const unreadableCount = unreadableFields(draft, sheet).length;
  const isBlank = (name) => shownField(draft, name).value === null;
  return [
    isBlank('startCents') && 'Start is blank',
    missing.length === 1 && `${missing[0].machine.label} needs a reading`,
    missing.length > 1 && `${missing.length} machines need a reading`,
    back.length === 1 && `Now is below Before on ${back[0].machine.label}`,
    back.length > 1 && `Now is below Before on ${back.length} machines`,
    sheet.settings.countsDrawer && isBlank('countedCents') && 'Counted is blank',
    unreadableCount > 0 && `${countOf(unreadableCount, 'field')} to correct`,
    conflictsOf(draft).length > 0 && 'Choose between the two phones’ figures',
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Everything that stopped Submit, until it is mended. */
const Problems = ({ draft, sheet }) => {
  const problems = useDraftState(draft, (state) => wordProblems(state.draft, sheet));
  return problems ? <Notice tone="bad" title={problems} style={styles.slimNotice} /> : null;
};

export default Problems;
