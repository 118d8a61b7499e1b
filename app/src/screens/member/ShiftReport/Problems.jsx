import { countOf } from '@store-staff/core/text';
import Notice from '@/components/molecules/Notice/Notice';
import { conflictsOf, shownField, unsyncedOf } from '@/features/drafts/logic/draft';
import { missingMachines } from '@/features/drafts/logic/shiftForm';
import { useDraftState } from '@/features/drafts/useDraft';
import { styles } from './styles';

const wordProblems = (draft, machines) => {
  const missing = missingMachines(draft, machines);
  const unreadableCount = unsyncedOf(draft).filter(({ value }) => value === undefined).length;
  return [
    shownField(draft, 'startCents').value === null && 'Start is blank',
    missing.length === 1 && `${missing[0].label} needs a reading`,
    missing.length > 1 && `${missing.length} machines need a reading`,
    unreadableCount > 0 && `${countOf(unreadableCount, 'field')} to correct`,
    conflictsOf(draft).length > 0 && 'Choose between the two phones’ figures',
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Everything that stopped Submit, until it is mended. */
const Problems = ({ draft, machines }) => {
  const problems = useDraftState(draft, (state) => wordProblems(state.draft, machines));
  return problems ? <Notice tone="bad" title={problems} style={styles.slimNotice} /> : null;
};

export default Problems;
