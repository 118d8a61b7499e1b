export default ({ text, int }) => {
  const setting = (column, byDefault, max = 1) =>
    `alter table stores add column "${column}" ${int} not null default ${byDefault}
       check ("${column}" between 0 and ${max})`;

  return [
    setting('dayEndsAtHour', 0, 11),
    setting('readsMeters', 0),
    setting('cashoutsPayMachineOut', 0),
    setting('countsDrawer', 0),
    setting('machineCashInDrawer', 1),
    setting('toleranceCents', 2000, 999999999),
    // The date that stays today until a changed hour or timezone passes it.
    `alter table stores add column "heldDate" ${text}`,
  ];
};
