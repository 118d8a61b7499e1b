export default ({ text, int, forbid }) => {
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

    // Null on a cashout from before days could end after midnight, whose business date is its calendar date.
    `alter table cashouts add column "localDate" ${text}`,
    forbid('cashouts_never_redated', 'update of "localDate" on cashouts', 'true'),

    setting('settingsReviewed', 0),
    setting('setUpListDismissed', 0),
    `update stores set "setUpListDismissed" = 1
       where exists (select 1 from cashouts where "storeId" = stores.id)
          or exists (select 1 from shift_reports where "storeId" = stores.id)`,
  ];
};
