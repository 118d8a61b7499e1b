import { t } from '@store-staff/core/language';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import FindingRow from './FindingRow';
import FoldedRows from './FoldedRows';

/** The server's findings, in its order. */
const FindingsCard = ({ findings, ...rowProps }) =>
  findings.length > 0 && (
    <SectionCard flush title={t('Worth a look')} right={String(findings.length)} testID="findings">
      <FoldedRows
        rows={findings.map((finding, index) => (
          <FindingRow key={index} finding={finding} {...rowProps} />
        ))}
        showAllLabel={t('Show all {count, plural, one {# finding} other {# findings}}', {
          count: findings.length,
        })}
      />
    </SectionCard>
  );

export default FindingsCard;
