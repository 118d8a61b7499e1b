// Names that start with the text come first, then every other match. The first kind is what staff are usually
// typing, and is a slice of the name index, so a common term fills its page without a scan.
import { sql } from 'kysely';
import { digitsOf, foldName, hasLetters, withoutCountryCode } from '#core/text';
import { PAGE_PROBE } from '#server/db/paging.js';
import { dialectOf, prepared } from '#server/db/prepared.js';
import { CUSTOMER_COLUMNS } from './queries.js';

const LAST_CHARACTER = '\u{10ffff}';
const TRIGRAM_LENGTH = 3;
// With more matches than this, reading names in order fills a page sooner than sorting the matches does.
const RARE_MATCHES = 400;

const termsOf = (query) => {
  const name = foldName(query);
  const digits = hasLetters(query) ? '' : digitsOf(query);
  return { name, digits, nationalForms: withoutCountryCode(digits) };
};

const page = (db, $) =>
  db
    .selectFrom('customers')
    .select([...CUSTOMER_COLUMNS, 'foldedName', 'seq'])
    .where(sql`("foldedName", seq)`, '>', sql`(${$.afterName}, ${$.afterSeq})`)
    .orderBy('foldedName')
    .orderBy('seq')
    .limit(sql.lit(PAGE_PROBE));

const startingWith = prepared((db, $) =>
  page(db, $).where('storeId', '=', $.storeId).where('foldedName', '<', $.prefixEnd),
);

const notStartingWith = ($) => sql`("foldedName" < ${$.name} or "foldedName" >= ${$.prefixEnd})`;

const sqliteSearchBy = (matches) => {
  const matching = (db, $) => page(db, $).where(matches($)).where(notStartingWith($));
  return {
    inOrder: prepared((db, $) => matching(db, $).where('storeId', '=', $.storeId)),
    // The plus sign keeps the planner on the few rows named, and off the store's whole index.
    among: prepared((db, $) =>
      matching(db, $).where(
        sql`+"storeId" = ${$.storeId} and seq in (select value from json_each(${$.candidates}))`,
      ),
    ),
  };
};

const sqliteByName = sqliteSearchBy(($) => sql`instr("foldedName", ${$.name})`);
const sqliteByNameOrPhone = sqliteSearchBy(
  ($) => sql`(instr("foldedName", ${$.name}) or instr(phone, ${$.digits})
    or phone in (select value from json_each(${$.nationalForms})))`,
);

const trigramMatches = prepared((db, $) =>
  db
    .selectFrom(
      db
        .selectFrom('customer_trigrams')
        .select('rowid as seq')
        .where('customer_trigrams', 'match', $.phrases)
        .limit(sql.lit(RARE_MATCHES + 1))
        .as('matches'),
    )
    .select([sql`json_group_array(seq)`.as('candidates'), sql`count(*)`.as('count')]),
);

/** The row numbers that may match as a JSON list, or null when the terms are too short or too common. */
const rareCandidates = async (db, terms) => {
  if (terms.some((term) => [...term].length < TRIGRAM_LENGTH)) return null;
  const phrases = [...new Set(terms)].map((term) => `"${term.replaceAll('"', '""')}"`).join(' OR ');
  const [{ candidates, count }] = await trigramMatches(db, { phrases });
  return count > RARE_MATCHES ? null : candidates;
};

const containingOnSqlite = async (db, values) => {
  const { name, digits, nationalForms } = values;
  const search = digits ? sqliteByNameOrPhone : sqliteByName;
  const candidates = await rareCandidates(db, digits ? [name, digits, ...nationalForms] : [name]);
  const bound = { ...values, candidates, nationalForms: JSON.stringify(nationalForms) };
  return candidates ? search.among(db, bound) : search.inOrder(db, bound);
};

const anywhere = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

// Planned afresh each time: PostgreSQL chooses between its indexes by how common the term is.
const postgresSearchBy = (matches) =>
  prepared(
    (db, $) => page(db, $).where('storeId', '=', $.storeId).where(notStartingWith($)).where(matches($)),
    { keepPlan: false },
  );

const postgresByName = postgresSearchBy(($) => sql`"foldedName" like ${$.inName}`);
const postgresByNameOrPhone = postgresSearchBy(
  ($) => sql`("foldedName" like ${$.inName} or phone like ${$.inPhone} or phone = any(${$.nationalForms}))`,
);

const containingOnPostgres = (db, values) => {
  const search = values.digits ? postgresByNameOrPhone : postgresByName;
  return search(db, { ...values, inName: anywhere(values.name), inPhone: anywhere(values.digits) });
};

const containing = { sqlite: containingOnSqlite, postgres: containingOnPostgres };

export const searchCustomerRows = async ({ db, storeId }, query, after) => {
  const terms = termsOf(query);
  const { name, digits } = terms;
  // A number has no first kind of match, so its slice of the names is empty.
  const values = { ...terms, storeId, prefixEnd: digits ? name : name + LAST_CHARACTER };
  const from = (position) => ({ ...values, afterName: position.key, afterSeq: position.seq });

  const isInFirstKind = !digits && (!after || after.key.startsWith(name));
  const first = isInFirstKind ? await startingWith(db, from(after ?? { key: name, seq: 0 })) : [];
  if (first.length === PAGE_PROBE || name === '') return first;
  const rest = await containing[dialectOf(db)](
    db,
    from(after && !isInFirstKind ? after : { key: '', seq: 0 }),
  );
  return [...first, ...rest];
};
