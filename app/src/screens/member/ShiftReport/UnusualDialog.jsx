import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import { fieldsOfMachine } from '@/features/drafts/logic/kinds';

const SIDES = {
  inCents: { label: 'IN', figures: ['in1Cents', 'in2Cents'] },
  outCents: { label: 'OUT', figures: ['out1Cents', 'out2Cents'] },
};

/** The box of the larger of its two figures. */
const fieldToCorrect = ({ side }, { machine, kind, reading }) => {
  const [first, second] = SIDES[side].figures;
  return fieldsOfMachine(machine.id)[kind === 'meters' ? 'metersNow' : 'amounts'][
    reading[second] > reading[first] ? second : first
  ];
};

/** Asked before the review, about readings far above what their machines usually take. */
const UnusualDialog = ({ readings, entries, onCorrect, onConfirm }) => {
  const entryOf = ({ machineId }) => entries.find(({ machine }) => machine.id === machineId);
  const areMeters = readings.every((unusual) => entryOf(unusual).kind === 'meters');
  return (
    <Dialog
      title={t('Is this a running total?')}
      message={
        areMeters
          ? t('Now less Before is far more than one shift usually brings. Check both against the machine.')
          : t(
              'It is far more than one shift usually brings. Enter only what went in or out during your shift.',
            )
      }
      confirm={{ label: t('No, it is right'), variant: 'outline', onPress: onConfirm }}
      closeLabel={t('Correct it')}
      onClose={() => onCorrect(fieldToCorrect(readings[0], entryOf(readings[0])))}
    >
      {readings.map((unusual) => (
        <Line
          key={unusual.machineId + unusual.side}
          label={`${entryOf(unusual).machine.label} ${SIDES[unusual.side].label}`}
          hint={
            unusual.usualCents === null
              ? undefined
              : t('Usually about {amount}', { amount: formatMoney(unusual.usualCents) })
          }
          tone="waiting"
          cents={unusual.cents}
        />
      ))}
    </Dialog>
  );
};

export default UnusualDialog;
