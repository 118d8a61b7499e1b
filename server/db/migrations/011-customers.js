// The manager's note, and the two forms of a name that `nameKeys` gives, worked out for the customers so far.
const replaced = (text, pairs) =>
  pairs.reduce((inner, [from, to]) => `replace(${inner}, '${from}', '${to}')`, text);

const PUNCTUATION = [["''", ''], ...[...'-‐‒–—,.'].map((mark) => [mark, ' '])];
// Each pass halves a run of spaces.
const DOUBLE_SPACES = Array(8).fill(['  ', ' ']);
const words = replaced('"foldedName"', PUNCTUATION);

export const NAME_KEYS = {
  foldedName: `trim(${replaced(words, DOUBLE_SPACES)})`,
  searchName: replaced(words, [[' ', '']]),
};

const addToIndex = `insert into customer_trigrams (rowid, "searchName", phone)
  values (new.seq, new."searchName", new.phone);`;
const removeFromIndex = `insert into customer_trigrams (customer_trigrams, rowid, "searchName", phone)
  values ('delete', old.seq, old."searchName", old.phone);`;

const dropTrigrams = {
  sqlite: [
    'drop trigger index_new_customer',
    'drop trigger index_changed_customer',
    'drop trigger unindex_deleted_customer',
    'drop table customer_trigrams',
  ],
  postgres: ['drop index customer_trigrams'],
};

const createTrigrams = {
  sqlite: [
    `create virtual table customer_trigrams using fts5 (
       "searchName", phone, content = customers, content_rowid = seq, tokenize = 'trigram case_sensitive 1')`,
    `insert into customer_trigrams (customer_trigrams) values ('rebuild')`,
    `create trigger index_new_customer after insert on customers begin ${addToIndex} end`,
    `create trigger index_changed_customer after update of "searchName", phone on customers
       begin ${removeFromIndex} ${addToIndex} end`,
    `create trigger unindex_deleted_customer after delete on customers begin ${removeFromIndex} end`,
  ],
  postgres: [
    `create index customer_trigrams on customers using gin ("searchName" gin_trgm_ops, phone gin_trgm_ops)
       with (fastupdate = on, gin_pending_list_limit = 512)`,
    // New entries wait in a list, from which an import's hundreds are merged at once. Every search reads that
    // list whole, so it is emptied after each statement.
    `create function index_customers() returns trigger language plpgsql as $$ begin
       perform gin_clean_pending_list('customer_trigrams');
       return null;
     end $$`,
    `create trigger index_customers after insert or update of "searchName", phone on customers
       for each statement execute function index_customers()`,
  ],
};

export default ({ dialect, text }) => [
  dropTrigrams[dialect],
  'drop index customers_by_name',
  `alter table customers add column note ${text} check (length(note) between 1 and 200)`,
  `alter table customers add column "searchName" ${text} not null default ''`,
  `update customers set "foldedName" = ${NAME_KEYS.foldedName}, "searchName" = ${NAME_KEYS.searchName}`,
  // Holds all that a search filters by, so that it need not read the table.
  'create index customers_by_name on customers ("storeId", "foldedName", seq, "searchName", phone)',
  createTrigrams[dialect],
];
