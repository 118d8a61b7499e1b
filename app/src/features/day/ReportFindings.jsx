import FindingsCard from './FindingsCard';

/** Findings on the shift report that they concern. That lists its meter jumps itself, however small. */
const ReportFindings = ({ findings }) => (
  <FindingsCard besideEvidence findings={findings.filter(({ kind }) => kind !== 'meter_jump')} />
);

export default ReportFindings;
