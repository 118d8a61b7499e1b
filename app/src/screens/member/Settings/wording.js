import { formatMoneyShort, parseMoney } from '@store-staff/core/money';

export const YES_NO_QUESTIONS = {
  readsMeters: {
    title: 'Do staff copy running totals off the machines?',
    yes: 'Staff type what each meter reads now. From $1,000 before to $1,500 now is $500 for the shift.',
    no: 'Staff type the amounts for their own shift, such as $500 IN.',
  },
  cashoutsPayMachineOut: {
    title: 'Are cashouts the same money as the machines’ OUT?',
    yes: '$600 OUT and $600 in cashouts is $600 paid to customers.',
    no: '$600 OUT and $600 in cashouts is $1,200 paid to customers.',
  },
  countsDrawer: {
    title: 'Does each person count their own drawer at the end of a shift?',
    yes: 'The shift report asks what they counted, and shows whether the drawer is over or short.',
    no: 'The shift report asks for no count.',
  },
  machineCashInDrawer: {
    title: 'Does the machines’ cash go into that drawer?',
    yes: 'The drawer is expected to hold what the machines took in.',
    no: 'That cash stays in the machines, so it is not expected in the drawer.',
  },
};

export const describeDayEnd = (hour) =>
  hour === 0
    ? 'A cashout at 12:30 AM on Saturday counts on Saturday.'
    : `A cashout at ${hour - 1 || 12}:30 AM on Saturday counts on Friday. Saturday starts at ${hour} AM.`;

export const describeTolerance = (typed) => {
  const { cents, problem } = parseMoney(typed);
  return problem || cents === null
    ? null
    : `A difference of more than ${formatMoneyShort(cents)} is pointed out before you lock the day.`;
};
