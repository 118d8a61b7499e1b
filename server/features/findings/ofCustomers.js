// The findings about one customer on one date.
import { sumOf } from '#core/formulas';
import { groupBy } from '#core/groupBy';

const byCustomerAndDate = (cashouts) => [
  ...groupBy(cashouts, ({ businessDate, customerId }) => businessDate + customerId).values(),
];

const payerOfMost = (cashouts) => {
  const halfCents = sumOf(cashouts, 'amountCents') / 2;
  const own = [...groupBy(cashouts, ({ staffId }) => staffId).values()].find(
    (ofPerson) => sumOf(ofPerson, 'amountCents') > halfCents,
  );
  return own && { staffId: own[0].staffId, staffName: own[0].staffName };
};

export const findRepeatBonuses = (bonuses, settingsOn) =>
  byCustomerAndDate(bonuses)
    .map(([{ businessDate, customerId, customerName }, ...repeats]) => ({
      kind: 'repeat_bonus',
      businessDate,
      ...payerOfMost(repeats),
      customerId,
      customerName,
      amountCents: sumOf(repeats, 'amountCents'),
      count: repeats.length + 1,
      paidByNames: [...new Set(repeats.map(({ staffName }) => staffName))],
    }))
    .filter(({ businessDate, amountCents }) => amountCents > settingsOn(businessDate).toleranceCents);

/** Who the customer was when this was paid, and who they are now. Null unless both name and phone differ. */
const replacementAfter = (cashout, changes) => {
  const later = changes.filter(
    ({ createdAt, to }) => createdAt >= cashout.createdAt && (to.name || to.phone),
  );
  const [from, to] = [{}, {}];
  for (const field of ['name', 'phone']) {
    from[field] = later.find((change) => change.to[field])?.from[field];
    to[field] = later.findLast((change) => change.to[field])?.to[field];
    if (from[field] === to[field]) return null;
  }
  const { staffId, staffName } = later.at(-1);
  return { staffId, staffName, customerName: to.name, from, to };
};

/** Its person is whoever made the last change, and its amount is what was paid before both. */
export const findChangedCustomers = (cashouts, changes) => {
  const changesOf = groupBy(changes, ({ customerId }) => customerId);
  const replacementOf = (cashout) => replacementAfter(cashout, changesOf.get(cashout.customerId));
  return byCustomerAndDate(cashouts.filter(replacementOf)).map((paid) => ({
    kind: 'customer_changed',
    businessDate: paid[0].businessDate,
    customerId: paid[0].customerId,
    ...replacementOf(paid[0]),
    amountCents: sumOf(paid, 'amountCents'),
  }));
};
