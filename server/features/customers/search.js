import { sql } from 'kysely';
import { digitsOf, foldName, hasLetters, withoutCountryCode } from '#core/text';
import { PAGE_PROBE } from '#server/db/paging.js';
import { dialectOf, prepared } from '#server/db/prepared.js';
import { CUSTOMER_COLUMNS } from './queries.js';

const MAX_NATIONAL_FORMS = 8;
const TRIGRAM_LENGTH = 3;
// With more matches than this, reading names in order fills a page sooner than sorting the matches does.
const RARE_MATCHES = 400;

const termsOf = (query) => {
  const digits = hasLetters(query) ? '' : digitsOf(query);
  return { name: foldName(query), digits, nationalForms: withoutCountryCode(digits) };
};

const page = (db, $) =>
  db
    .selectFrom('customers')
    .select([...CUSTOMER_COLUMNS, 'foldedName', 'seq'])
    .where(sql`("foldedName", seq)`, '>', sql`(${$.afterName}, ${$.afterSeq})`)
    .orderBy('foldedName')
    .orderBy('seq')
    .limit(sql.lit(PAGE_PROBE));

const everyone = prepared((db, $) => page(db, $).where('storeId', '=', $.storeId));

const byName = ($) => sql`instr("foldedName", ${$.name})`;
const byNameOrPhone = ($) => {
  const forms = Array.from({ length: MAX_NATIONAL_FORMS }, (_, index) => $[`form${index}`]);
  return sql`(${byName($)} or instr(phone, ${$.digits}) or phone in (${sql.join(forms)}))`;
};

const sqliteSearchBy = (matches) => ({
  inOrder: prepared((db, $) => page(db, $).where('storeId', '=', $.storeId).where(matches($))),
  // The plus sign keeps the planner on the few rows named, and off the store's whole index.
  among: prepared((db, $) =>
    page(db, $)
      .where(sql`+"storeId" = ${$.storeId} and seq in (select value from json_each(${$.candidates}))`)
      .where(matches($)),
  ),
});
const sqliteSearches = { name: sqliteSearchBy(byName), nameOrPhone: sqliteSearchBy(byNameOrPhone) };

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

const searchSqlite = async (db, values, { name, digits, nationalForms }) => {
  const search = digits ? sqliteSearches.nameOrPhone : sqliteSearches.name;
  const candidates = await rareCandidates(db, digits ? [name, digits, ...nationalForms] : [name]);
  const forms = Array.from({ length: MAX_NATIONAL_FORMS }, (_, index) => [
    `form${index}`,
    nationalForms[index] ?? '',
  ]);
  const bound = { ...values, ...Object.fromEntries(forms), name, digits, candidates };
  return candidates ? search.among(db, bound) : search.inOrder(db, bound);
};

const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

// Planned afresh each time: PostgreSQL chooses between its indexes by how common the term is.
const searchPostgres = (db, values, { name, digits, nationalForms }) =>
  page(db, values)
    .where('storeId', '=', values.storeId)
    .where((eb) =>
      eb.or([
        eb('foldedName', 'like', containing(name)),
        ...(digits ? [eb('phone', 'like', containing(digits))] : []),
        ...nationalForms.map((form) => eb('phone', '=', form)),
      ]),
    )
    .execute();

export const searchCustomerRows = ({ db, storeId }, query, after) => {
  const values = { storeId, afterName: after?.key ?? '', afterSeq: after?.seq ?? 0 };
  const terms = termsOf(query);
  if (terms.name === '') return everyone(db, values);
  return (dialectOf(db) === 'sqlite' ? searchSqlite : searchPostgres)(db, values, terms);
};
