// Holds all that totals read, in the order of their groups. Without it a month's take three times as long.
export default () => [
  `create index cashout_totals on cashouts
     ("storeId", "businessDate", "staffId", type, status, decision, "amountCents")`,
];
