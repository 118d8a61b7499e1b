import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { isCounted } from '@/features/day/labels';
import NetRow from '@/features/day/NetRow';
import ShiftRow from '@/features/day/ShiftRow';
import NothingCounted from './NothingCounted';

const ByShift = ({ report }) => {
  const navigation = useNavigation();
  const counted = report.shifts.filter(isCounted);
  const uncounted = report.shifts.filter((shift) => !isCounted(shift));

  return (
    <>
      {counted.length === 0 ? (
        <NothingCounted />
      ) : (
        <SectionCard flush title={t('Submitted shifts')} right={t('Net')}>
          {counted.map(({ staffId, staffName, totalInCents, totalOutCents }) => (
            <NetRow
              key={staffId}
              label={staffName}
              inCents={totalInCents}
              outCents={totalOutCents}
              onPress={() => navigation.navigate('StaffShift', { date: report.businessDate, staffId })}
            />
          ))}
          <NetRow
            total
            label={t('All shifts')}
            inCents={report.totalInCents}
            outCents={report.totalOutCents}
          />
        </SectionCard>
      )}
      {uncounted.length > 0 && (
        <SectionCard flush title={t('Not counted')}>
          {uncounted.map((shift) => (
            <ShiftRow key={shift.staffId} shift={shift} />
          ))}
        </SectionCard>
      )}
    </>
  );
};

export default ByShift;
