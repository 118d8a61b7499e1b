export default ({ table, text }) => [
  // The server's time at each store's latest write whose phone agreed with it.
  table(
    'clock_agreements',
    `"storeId" ${text} primary key references stores (id),
     "agreedAt" ${text} not null`,
  ),

  // Whether a person ever paid anyone is known without reading the store's whole history.
  'create index cashouts_by_staff on cashouts ("staffId", "storeId", "businessDate", seq)',
];
