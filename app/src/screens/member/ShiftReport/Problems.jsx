import { t } from '@store-staff/core/language';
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
    isBlank('startCents') && t('Start is blank'),
    missing.length === 1 && t('{label} needs a reading', { label: missing[0].machine.label }),
    missing.length > 1 && t('{count} machines need a reading', { count: missing.length }),
    back.length === 1 && t('Now is below Before on {label}', { label: back[0].machine.label }),
    back.length > 1 && t('Now is below Before on {count} machines', { count: back.length }),
    sheet.settings.countsDrawer && isBlank('countedCents') && t('Counted is blank'),
    unreadableCount > 0 &&
      t('{count, plural, one {# field} other {# fields}} to correct', { count: unreadableCount }),
    conflictsOf(draft).length > 0 && t('Choose between the two phones’ figures'),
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
