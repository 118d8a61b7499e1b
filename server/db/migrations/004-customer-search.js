// A trigram index finds a rare name or phone without reading every customer.
const addToIndex = `insert into customer_trigrams (rowid, "foldedName", phone)
  values (new.seq, new."foldedName", new.phone);`;
const removeFromIndex = `insert into customer_trigrams (customer_trigrams, rowid, "foldedName", phone)
  values ('delete', old.seq, old."foldedName", old.phone);`;

const statements = {
  sqlite: [
    `create virtual table customer_trigrams using fts5 (
       "foldedName", phone, content = customers, content_rowid = seq, tokenize = 'trigram case_sensitive 1')`,
    `create trigger index_new_customer after insert on customers begin ${addToIndex} end`,
    `create trigger index_changed_customer after update of "foldedName", phone on customers
       begin ${removeFromIndex} ${addToIndex} end`,
    `create trigger unindex_deleted_customer after delete on customers begin ${removeFromIndex} end`,
  ],
  postgres: [
    'create extension if not exists pg_trgm',
    'create index customer_trigrams on customers using gin ("foldedName" gin_trgm_ops, phone gin_trgm_ops)',
  ],
};

export default ({ dialect }) => statements[dialect];
