import { machineCashOf } from '@store-staff/core/drawer';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import Divider from '@/components/atoms/Divider/Divider';
import { ScaleLimit } from '@/components/atoms/Text/Text';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import { unpaidOf } from '@/features/cashouts/unpaid';
import { maxScale } from '@/theme';
import { overShortLook } from './overShort';

const describeMachineCash = ({ machineCashInDrawer, cashoutsPayMachineOut }) => {
  if (!machineCashInDrawer) return t('It stays in the machines');
  return cashoutsPayMachineOut ? t('IN only: OUT is in Payout') : t('IN less OUT');
};

const possibleCauses = (cashouts, paidAfterCountCents) => {
  const { pendingCents, rejectedCents, reversedCents } = unpaidOf(cashouts);
  const causes = [
    paidAfterCountCents > 0 &&
      t('{amount} was saved after the count.', { amount: formatMoney(paidAfterCountCents) }),
    pendingCents > 0 && t('{amount} is pending.', { amount: formatMoney(pendingCents) }),
    rejectedCents > 0 && t('{amount} was rejected.', { amount: formatMoney(rejectedCents) }),
    reversedCents > 0 && t('{amount} was reversed.', { amount: formatMoney(reversedCents) }),
  ].filter(Boolean);
  return causes.length > 0
    ? [t('Cashouts outside Expected may be the cause.'), ...causes].join(' ')
    : undefined;
};

export const DrawerVerdict = ({ figures: { overShortCents, paidAfterCountCents }, settings, cashouts }) => {
  const { label, ...look } = overShortLook(overShortCents, settings);
  return (
    <ScaleLimit value={maxScale.control}>
      <Notice
        testID="drawer-verdict"
        {...look}
        title={t('Drawer: {label}', { label })}
        message={overShortCents === 0 ? undefined : possibleCauses(cashouts, paidAfterCountCents)}
      />
    </ScaleLimit>
  );
};

/** Expected as the sum it is, above what was counted. */
const DrawerTerms = ({ figures, settings }) => (
  <>
    <Line label={figureLabels.startCents} cents={figures.startCents} />
    <Line label={figureLabels.extraCents} sign="+" cents={figures.extraCents ?? 0} />
    <Line
      label={t('Machine cash')}
      hint={describeMachineCash(settings)}
      sign="+"
      cents={machineCashOf(figures, settings)}
    />
    <Line
      label={t('Payout')}
      hint={figures.paidAfterCountCents > 0 ? t('Up to the count') : undefined}
      sign="-"
      cents={figures.payoutCents - (figures.paidAfterCountCents ?? 0)}
    />
    <Line label={figureLabels.toSafeCents} sign="-" cents={figures.toSafeCents ?? 0} />
    <Divider />
    <Line label={t('Expected')} cents={figures.expectedCashCents} />
    <Line total label={figureLabels.countedCents} cents={figures.countedCents} />
  </>
);

export default DrawerTerms;
