import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { useState } from 'react';
import Text from '@/components/atoms/Text/Text';
import Notice from '@/components/molecules/Notice/Notice';
import { maxScale } from '@/theme';

const SHOWN_AT_FIRST = 4;

const describeJump = ({ machineId, figure, cents, staffId, staffName, businessDate }, report) => {
  const meter = `${report.machines.find(({ id }) => id === machineId).label} ${figureLabels[figure]}`;
  const jump =
    cents > 0
      ? t('{meter}: {amount} is in no report.', { meter, amount: formatMoney(cents) })
      : t('{meter}: {amount} is counted twice.', { meter, amount: formatMoney(-cents) });
  const isOwn = staffId === report.staffId && businessDate === report.businessDate;
  if (isOwn) return jump;
  return [
    jump,
    t('See {staffName}’s Before on {date}.', { staffName, date: formatDate(businessDate, 'short') }),
  ].join(' ');
};

/** The Befores that continue no Now, in `report` or because of it. */
const MeterJumps = ({ jumps = [], report }) => {
  const [showsAll, setShowsAll] = useState(false);
  if (jumps.length === 0) return null;
  const shown = showsAll ? jumps : jumps.slice(0, SHOWN_AT_FIRST);
  return (
    <Notice
      tone="waiting"
      icon="speedometer-outline"
      title={t('Before differs from the last reading')}
      action={
        shown.length < jumps.length && {
          label: t('Show all {count}', { count: jumps.length }),
          onPress: () => setShowsAll(true),
        }
      }
    >
      {shown.map((jump, index) => (
        <Text key={index} tone="waiting" scaleLimit={maxScale.control}>
          {describeJump(jump, report)}
        </Text>
      ))}
    </Notice>
  );
};

export default MeterJumps;
