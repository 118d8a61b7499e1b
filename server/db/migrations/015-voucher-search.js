// With the code in the index, a search for part of one need not read the table.
export default () => [
  'drop index vouchers_by_store',
  'create index vouchers_by_store on vouchers ("storeId", seq, code)',
];
