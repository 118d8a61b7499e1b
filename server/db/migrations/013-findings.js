export default ({ text }) => [
  `alter table store_reports add column note ${text}`,
  // The manager who submitted it for an author who was no longer active.
  `alter table shift_reports add column "finishedBy" ${text} references users (id)`,
  // An old date's findings ask about every change since.
  `create index customer_changes on audit_events ("storeId", "businessDate") where action = 'customer_changed'`,
];
