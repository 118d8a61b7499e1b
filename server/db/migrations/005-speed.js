// The staff list asks of each person whether they have any record, and for a new one read all of these tables.
const byAuthor = [
  'create index shifts_by_author on shift_reports ("staffId", "storeId")',
  'create index audit_by_actor on audit_events ("actorId", "storeId")',
  'create index vouchers_by_issuer on vouchers ("issuedBy", "storeId")',
  'create index customers_by_creator on customers ("createdBy", "storeId")',
];

const rejected = `create index rejected_cashouts on cashouts ("storeId", "businessDate", seq) where status = 'rejected'`;

const postgresTuning = [
  // By default new entries wait in an unsorted list of up to 4 MB, which every search reads whole.
  'alter index customer_trigrams set (fastupdate = off)',
  `select gin_clean_pending_list('customer_trigrams')`,
  // With room on its page, a new `lastCashoutDate` is written without touching any index.
  'alter table customers set (fillfactor = 85)',
];

export default ({ dialect }) => [...byAuthor, rejected, ...(dialect === 'postgres' ? postgresTuning : [])];
