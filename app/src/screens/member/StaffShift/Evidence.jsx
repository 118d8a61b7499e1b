import { findingsOfReport } from '@store-staff/core/findings';
import { t } from '@store-staff/core/language';
import ReportFindings from '@/features/day/ReportFindings';
import Readings from './Readings';

/** The report's findings. Opened for one machine, it shows that one's, with a reading that may lie far below. */
const Evidence = ({ report, day, machineId, viewport }) => {
  const findings = findingsOfReport(day?.findings ?? [], report.staffId);
  const isOfMachine = (record) => record.machineId === machineId;
  const readings = report.readings.filter(isOfMachine);
  if (readings.length === 0) return <ReportFindings findings={findings} />;
  return (
    <>
      <ReportFindings findings={findings.filter(isOfMachine)} />
      <Readings title={t('The reading')} report={{ ...report, readings }} viewport={viewport} />
    </>
  );
};

export default Evidence;
