const METER_COLUMNS = ['in1', 'in2', 'out1', 'out2'].flatMap((figure) => [
  `${figure}BeforeCents`,
  `${figure}NowCents`,
]);

export default ({ text, int, forbid }) => {
  const entry = (column) => `"${column}" ${int} check ("${column}" between 0 and 999999999)`;
  const flag = (column, value) =>
    `"${column}" ${int} not null default ${value} check ("${column}" in (0, 1))`;
  const add = (table, columns) => columns.map((column) => `alter table ${table} add column ${column}`);

  return [
    ...add('machines', [flag('hasSecondPair', 1), `"addedOn" ${text}`, `"deactivatedOn" ${text}`]),
    `update machines set "deactivatedOn" = '${new Date().toISOString().slice(0, 10)}' where active = 0`,

    ...add('machine_readings', [
      ...METER_COLUMNS.map(entry),
      `"resetReason" ${text}`,
      flag('noActivity', 0),
      flag('keepsSecondPair', 0),
      // The report's date, on a submitted reading that has running totals. It finds a machine's last one.
      `"meterDate" ${text}`,
    ]),
    'create index meters_by_machine on machine_readings ("machineId", "meterDate") where "meterDate" is not null',

    ...add('shift_reports', [
      // The settings that it was submitted under.
      flag('readsMeters', 0),
      flag('cashoutsPayMachineOut', 0),
      flag('countsDrawer', 0),
      flag('machineCashInDrawer', 1),
      `"toleranceCents" ${int} not null default 2000`,

      entry('toSafeCents'),
      entry('countedCents'),
      `"cashCount" ${text}`,
      `"expectedCashCents" ${int}`,
      // Expected holds the cashouts up to this one. Times would not do: two writes can share a millisecond.
      `"countedThroughSeq" ${int}`,
    ]),
    `create index drawer_counts on shift_reports ("storeId", "businessDate", "submittedAt")
       where "expectedCashCents" is not null`,
    forbid(
      'locked_drawer_is_final',
      `update of "cashoutsPayMachineOut", "countsDrawer", "machineCashInDrawer", "toSafeCents", "countedCents",
         "expectedCashCents", "countedThroughSeq" on shift_reports`,
      `old.status = 'locked'`,
    ),
  ];
};
