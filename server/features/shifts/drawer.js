import { sql } from 'kysely';
import { expectedCashOf, overShortOf, sumCashCount } from '#core/drawer';
import { formatStoreMoment } from '#core/storeTime';
import { prepared, preparedRow } from '#server/db/prepared.js';
import { ofPersonsDate } from '../totals/queries.js';

const NOT_COUNTED = { toSafeCents: null, countedCents: null, cashCount: null };

/** The count as Submit stores it. Bills and coins are kept only where they add up to Counted. */
export const countToSubmit = ({ toSafeCents, countedCents = null, cashCount }, { countsDrawer }) => {
  if (!countsDrawer) return NOT_COUNTED;
  const addsUp = cashCount && sumCashCount(cashCount) === countedCents;
  return { toSafeCents, countedCents, cashCount: addsUp ? cashCount : null };
};

const lastCashout = preparedRow((db, $) =>
  ofPersonsDate(db.selectFrom('cashouts'), $).select(sql`coalesce(max(seq), 0)`.as('seq')),
);

/** Fixes which cashouts Expected holds, so that a later one cannot erase a shortage. */
export const expectationAtSubmit = async ({ db }, shift) =>
  shift.settings.countsDrawer && {
    expectedCashCents: expectedCashOf(shift, shift.settings),
    countedThroughSeq: (await lastCashout(db, shift)).seq,
  };

const expectedMove = prepared((db, $) =>
  ofPersonsDate(db.updateTable('shift_reports'), $)
    .set((eb) => ({ expectedCashCents: eb('expectedCashCents', '-', $.cents) }))
    .where('countedThroughSeq', '>=', $.seq),
);
/** Changes nothing unless the cashout was saved before its person's count was submitted. */
export const takeFromExpected = ({ db }, cashout, cents) => expectedMove(db, { ...cashout, cents });

const lastCount = preparedRow((db, $) =>
  db
    .selectFrom('shift_reports')
    .innerJoin('users', 'users.id', 'staffId')
    .select(['countedCents', 'businessDate', 'submittedAt', 'displayName as staffName'])
    .where('storeId', '=', $.storeId)
    .where('businessDate', '<=', $.businessDate)
    .where('expectedCashCents', 'is not', null)
    .orderBy('businessDate', 'desc')
    .orderBy('submittedAt', 'desc')
    .limit(sql.lit(1)),
);

const findLastCount = async (scope, shift) => {
  const count = await lastCount(scope.db, shift);
  return count ? { ...count, submittedAtLabel: formatStoreMoment(count.submittedAt, scope) } : null;
};

export const describeDrawer = async (scope, shift, settings) => {
  if (!settings.countsDrawer)
    return { expectedCashCents: null, overShortCents: null, paidAfterCountCents: 0, lastCount: null };
  const withEveryCashout = expectedCashOf(shift, settings);
  const expectedCashCents = shift.expectedCashCents ?? withEveryCashout;
  return {
    expectedCashCents,
    overShortCents: overShortOf({ ...shift, expectedCashCents }),
    paidAfterCountCents: expectedCashCents - withEveryCashout,
    lastCount: shift.submittedAt ? null : await findLastCount(scope, shift),
  };
};
