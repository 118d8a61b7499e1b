import { msg, t, translated } from '@store-staff/core/language';
import { formatMoneyShort, parseMoney } from '@store-staff/core/money';

export const YES_NO_QUESTIONS = translated({
  readsMeters: {
    title: msg('Do staff copy running totals off the machines?'),
    yes: msg('Staff type what each meter reads now. From $1,000 before to $1,500 now is $500 for the shift.'),
    no: msg('Staff type the amounts for their own shift, such as $500 IN.'),
  },
  cashoutsPayMachineOut: {
    title: msg('Are cashouts the same money as the machines’ OUT?'),
    yes: msg('$600 OUT and $600 in cashouts is $600 paid to customers.'),
    no: msg('$600 OUT and $600 in cashouts is $1,200 paid to customers.'),
  },
  countsDrawer: {
    title: msg('Does each person count their own drawer at the end of a shift?'),
    yes: msg('The shift report asks what they counted, and shows whether the drawer is over or short.'),
    no: msg('The shift report asks for no count.'),
  },
  machineCashInDrawer: {
    title: msg('Does the machines’ cash go into that drawer?'),
    yes: msg('The drawer is expected to hold what the machines took in.'),
    no: msg('That cash stays in the machines, so it is not expected in the drawer.'),
  },
});

export const describeDayEnd = (hour) =>
  hour === 0
    ? t('A cashout at 12:30 AM on Saturday counts on Saturday.')
    : t('A cashout at {before}:30 AM on Saturday counts on Friday. Saturday starts at {hour} AM.', {
        before: hour - 1 || 12,
        hour,
      });

export const describeTolerance = (typed) => {
  const { cents, problem } = parseMoney(typed);
  return problem || cents === null
    ? null
    : t('A difference of more than {amount} is pointed out before you lock the day.', {
        amount: formatMoneyShort(cents),
      });
};
