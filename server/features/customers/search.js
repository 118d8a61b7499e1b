// Names that start with the text come first, then every other match. The first kind is what staff are usually
// typing, and is a slice of the name index, so a common term fills its page without a scan.
import { sql } from 'kysely';
import { parseSearch } from '#core/customerSearch';
import { PAGE_PROBE } from '#server/db/paging.js';
import { dialectOf, prepared } from '#server/db/prepared.js';
import { CUSTOMER_COLUMNS } from './queries.js';

const LAST_CHARACTER = '\u{10ffff}';
const START = { key: '', seq: 0 };
const TRIGRAM_LENGTH = 3;
// With more matches than this, reading names in order fills a page sooner than sorting the matches does.
const RARE_MATCHES = 400;
// Longer searches are rare, and come in too many mixes of words and numbers to keep a statement for each.
const MOST_TERMS_KEPT = 3;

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

const DIALECTS = {
  sqlite: {
    holds: (column, part) => sql`instr(${sql.ref(column)}, ${part})`,
    isPhoneAmong: (list) => sql`phone in (select value from json_each(${list}))`,
    toPart: (text) => text,
    toList: JSON.stringify,
    keepsPlan: true,
  },
  postgres: {
    holds: (column, part) => sql`${sql.ref(column)} like ${part}`,
    isPhoneAmong: (list) => sql`phone = any(${list})`,
    toPart: (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`,
    toList: (list) => list,
    // PostgreSQL chooses between its indexes by how common the terms are.
    keepsPlan: false,
  },
};

const termMatches = ({ holds, isPhoneAmong }, $, isNumber, index) => {
  const inName = holds('searchName', $[`text${index}`]);
  if (!isNumber) return inName;
  const digits = $[`digits${index}`];
  return sql`(${inName} or ${holds('searchName', digits)} or ${holds('phone', digits)}
    or ${isPhoneAmong($[`nationalForms${index}`])})`;
};

const termValues = ({ toPart, toList }, { text, digits, nationalForms }, index) => ({
  [`text${index}`]: toPart(text),
  [`digits${index}`]: toPart(digits),
  [`nationalForms${index}`]: toList(nationalForms),
});

const statements = new Map();

const statementFor = (dialectName, areNumbers, hasCandidates) => {
  const key = `${dialectName} ${areNumbers} ${hasCandidates}`;
  if (statements.has(key)) return statements.get(key);

  const dialect = DIALECTS[dialectName];
  const isKept = areNumbers.length <= MOST_TERMS_KEPT;
  const build = (db, $) =>
    areNumbers
      .reduce((query, isNumber, index) => query.where(termMatches(dialect, $, isNumber, index)), page(db, $))
      .where(sql`("foldedName" < ${$.prefix} or "foldedName" >= ${$.prefixEnd})`)
      .where(
        // The plus sign keeps SQLite's planner on the few rows named, and off the store's whole index.
        hasCandidates
          ? sql`+"storeId" = ${$.storeId} and seq in (select value from json_each(${$.candidates}))`
          : sql`"storeId" = ${$.storeId}`,
      );
  const statement = prepared(build, { keepPlan: isKept && dialect.keepsPlan });
  if (isKept) statements.set(key, statement);
  return statement;
};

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

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;

/** SQLite's row numbers that may match as a JSON list, or null when the terms are too short or too common. */
const rareCandidates = async (db, terms) => {
  const phrases = terms
    .map(({ text, digits, nationalForms }) => [...new Set([text, digits || text, ...nationalForms])])
    .filter((forms) => forms.every((form) => [...form].length >= TRIGRAM_LENGTH))
    .map((forms) => `(${forms.map(quoted).join(' OR ')})`)
    .join(' AND ');
  if (!phrases) return null;
  const [{ candidates, count }] = await trigramMatches(db, { phrases });
  return count > RARE_MATCHES ? null : candidates;
};

const containing = async (db, terms, values) => {
  const dialectName = dialectOf(db);
  const candidates = dialectName === 'sqlite' ? await rareCandidates(db, terms) : null;
  const areNumbers = terms.map(({ digits }) => digits !== '');
  const ofTerms = terms.map((term, index) => termValues(DIALECTS[dialectName], term, index));
  const statement = statementFor(dialectName, areNumbers, candidates !== null);
  return statement(db, Object.assign({ candidates }, values, ...ofTerms));
};

export const searchCustomerRows = async ({ db, storeId }, query, after) => {
  const { prefix, terms } = parseSearch(query);
  const isNumber = terms.length === 1 && terms[0].digits !== '';
  // A number has no first kind of match, so its slice of the names is empty.
  const prefixEnd = isNumber ? prefix : prefix + LAST_CHARACTER;
  const from = ({ key, seq }) => ({ storeId, prefix, prefixEnd, afterName: key, afterSeq: seq });

  // Two whole words leave few matches, and then one query finds both kinds.
  if (!after && terms.filter(({ text }) => text.length >= TRIGRAM_LENGTH).length > 1) {
    const all = await containing(db, terms, { ...from(START), prefixEnd: prefix });
    const startsName = ({ foldedName }) => foldedName.startsWith(prefix);
    if (all.length < PAGE_PROBE) return all.sort((a, b) => startsName(b) - startsName(a));
  }

  const isInFirstKind = !isNumber && (!after || after.key.startsWith(prefix));
  const first = isInFirstKind ? await startingWith(db, from(after ?? { key: prefix, seq: 0 })) : [];
  if (first.length === PAGE_PROBE || prefix === '') return first;
  const rest = await containing(db, terms, from(after && !isInFirstKind ? after : START));
  return [...first, ...rest];
};
