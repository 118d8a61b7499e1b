import { machineTotals } from '@store-staff/core/formulas';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { figuresOfMachine, resolveReading } from '@store-staff/core/readings';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import WindowedRows from '@/components/molecules/WindowedRows/WindowedRows';
import { valueLabel } from '@/features/drafts/wording';
import { styles } from './styles';

const USUAL_READING_DP = 90;

const Amounts = ({ machine, reading }) => {
  const { inCents, outCents } = machineTotals(reading);
  const labelOf = (side, first, second) =>
    machine.hasSecondPair ? `${side}  ${valueLabel(first)} + ${valueLabel(second)}` : side;
  return (
    <>
      <Line label={labelOf('IN', reading.in1Cents, reading.in2Cents)} cents={inCents} />
      <Line label={labelOf('OUT', reading.out1Cents, reading.out2Cents)} cents={outCents} />
    </>
  );
};

const Meters = ({ machine, reading }) =>
  figuresOfMachine(machine).map((figure) => {
    const now = valueLabel(reading.metersNow[figure]);
    return (
      <Line
        key={figure}
        label={figureLabels[figure]}
        hint={
          reading.metersBefore
            ? t('From {before} to {now}', { before: valueLabel(reading.metersBefore[figure]), now })
            : t('Now at {now}', { now })
        }
        cents={reading[figure]}
        value="—"
      />
    );
  });

const Reading = ({ machine, typed }) => {
  const reading = resolveReading(machine, typed);
  const label = machine.active ? machine.label : t('{machine} (deactivated)', { machine: machine.label });
  const Figures = reading.metersNow ? Meters : Amounts;
  return (
    <View role="group" aria-label={label} style={styles.reading}>
      <View style={styles.head}>
        <Text weight="bold" tone="title" style={styles.name}>
          {label}
        </Text>
        <Text variant="caption" tone="muted" numeric>
          {t('Net {amount}', { amount: formatMoney(machineTotals(reading).netCents) })}
        </Text>
      </View>
      {reading.resetReason && (
        <Text tone="waiting">
          {t('Meter reset or replaced: {resetReason}', { resetReason: reading.resetReason })}
        </Text>
      )}
      <Figures machine={machine} reading={reading} />
    </View>
  );
};

const Readings = ({ report, viewport, title = t('Machines · this shift only') }) => {
  const machineOf = new Map(report.machines.map((machine) => [machine.id, machine]));
  return (
    <SectionCard
      flush
      title={title}
      right={t('{count, plural, one {# machine} other {# machines}}', { count: report.readings.length })}
    >
      <WindowedRows
        viewport={viewport}
        items={report.readings}
        keyOf={({ machineId }) => machineId}
        rowHeight={USUAL_READING_DP}
        renderItem={(typed) => <Reading machine={machineOf.get(typed.machineId)} typed={typed} />}
      />
    </SectionCard>
  );
};

export default Readings;
