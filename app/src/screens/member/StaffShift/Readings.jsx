import { machineTotals } from '@store-staff/core/formulas';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { valueLabel } from '@/features/drafts/wording';
import { styles } from './styles';

const Readings = ({ report }) => {
  const labels = new Map(
    report.machines.map(({ id, label, active }) => [id, active ? label : `${label} (deactivated)`]),
  );
  return (
    <SectionCard flush title="Machines · this shift only" right={countOf(report.readings.length, 'machine')}>
      {report.readings.map((reading) => {
        const { inCents, outCents, netCents } = machineTotals(reading);
        const label = labels.get(reading.machineId);
        const sum = (first, second) => `${valueLabel(first)} + ${valueLabel(second)}`;
        return (
          <View key={reading.machineId} role="group" aria-label={label} style={styles.reading}>
            <View style={styles.head}>
              <Text weight="bold" tone="title" style={styles.name}>
                {label}
              </Text>
              <Text variant="caption" tone="muted" numeric>{`Net ${formatMoney(netCents)}`}</Text>
            </View>
            <Line label={`IN  ${sum(reading.in1Cents, reading.in2Cents)}`} cents={inCents} />
            <Line label={`OUT  ${sum(reading.out1Cents, reading.out2Cents)}`} cents={outCents} />
          </View>
        );
      })}
    </SectionCard>
  );
};

export default Readings;
