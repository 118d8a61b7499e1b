// Opens a database that release 1 wrote. `scripts/write-upgrade-fixture.js` says what is in it.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { parse } from 'csv-parse/sync';
import { DEFAULT_SETTINGS } from '#core/settings';
import { sqliteFileIn } from '../db/sqlite.js';
import { checkRecords } from '../features/check/service.js';
import { codeDigest } from '../secrets.js';
import { cashoutBody, createMember, TEST_PASSWORD } from '../testing/client.js';
import { createTestLocation, runOnPostgres, TEST_DATABASE_URL } from '../testing/database.js';
import { startTestServer } from '../testing/server.js';
import { assertFields, assertRefused, shiftForm, shiftPath, submitAndLock } from '../testing/store.js';

const fixture = (name) =>
  gunzipSync(
    readFileSync(
      new URL(`release-1/${TEST_DATABASE_URL ? 'postgres' : 'sqlite'}.${name}.gz`, import.meta.url),
    ),
  );

const { now, sessions, answers, pending, retiredId, voucher, invitation } = JSON.parse(fixture('json'));

const upgrade = async (t, sqlBefore) => {
  const location = await createTestLocation();
  if (location.databaseUrl) await runOnPostgres(String(fixture('database')), location.databaseUrl);
  else writeFileSync(sqliteFileIn(location.dataDir), fixture('database'));
  if (sqlBefore && location.databaseUrl) await runOnPostgres(sqlBefore, location.databaseUrl);
  else if (sqlBefore) new Database(sqliteFileIn(location.dataDir)).exec(sqlBefore).close();
  const server = await startTestServer({ now, location });
  t.after(server.close);
  return { server, manager: createMember(server, sessions.manager), sam: createMember(server, sessions.sam) };
};

// Hints that are worked out at each read, and an opaque version: a later release may give others.
const NOT_RECORDS = ['paidAfterMidnightCents', 'duplicateReadings', 'version'];

/** `actual` without the fields and columns that were added since. */
const asReleased = (actual, released) => {
  if (Array.isArray(actual)) return actual.map((item, index) => asReleased(item, released?.[index]));
  if (![actual, released].every((value) => value instanceof Object)) return actual;
  const keys = Object.keys(released);
  return Object.fromEntries(
    keys.map((key) => [
      key,
      NOT_RECORDS.includes(key) ? released[key] : asReleased(actual[key], released[key]),
    ]),
  );
};

// Release 1's Shifts file gave a draft's figures, which count nowhere, and left out payers without a report.
const isNotUncounted = ([, , , counted]) => counted !== 'No';

const readable = (answer) =>
  typeof answer === 'string'
    ? parse(answer)
        .filter(isNotUncounted)
        .map((row) => ({ ...row }))
    : answer;

test('every record, figure and export reads as it did in release 1', async (t) => {
  const { server, manager } = await upgrade(t);
  for (const [path, answer] of Object.entries(answers)) {
    const [actual, released] = [await manager.get(path), answer].map(readable);
    await t.test(path, () => assert.deepEqual(asReleased(actual, released), released));
  }
  assertFields(await manager.get('/home'), {
    settings: { ...DEFAULT_SETTINGS, timezone: 'America/New_York' },
    setUp: null,
  });
  assert.deepEqual(await checkRecords(server.db), []);
});

test('what was under way in release 1 can be finished', async (t) => {
  const { server, manager, sam } = await upgrade(t);
  const post = async (path, body) => (await server.call('POST', path, { body })).body;
  assert.equal((await post('/auth/refresh', { refreshToken: sessions.sam.refreshToken })).user.id, sam.id);
  assert.equal((await post('/auth/sign-in', { email: sam.email, password: TEST_PASSWORD })).user.id, sam.id);
  const joined = await post('/auth/accept-invite', {
    code: invitation.code,
    displayName: 'Noor',
    password: TEST_PASSWORD,
  });
  assert.equal(joined.user.storeId, manager.storeId);

  const dana = { id: pending.customerId };
  assertFields(await sam.pay(dana, 1, { clientRequestId: pending.clientRequestId }), {
    id: pending.id,
    replayed: true,
  });
  await assertRefused(
    sam.attempt.post('/cashouts', cashoutBody(dana, 1, { clientRequestId: retiredId })),
    409,
    'request_retired',
  );
  await sam.pay(dana, undefined, { type: 'voucher', voucherCode: voucher.code });
  await manager.post(`/cashouts/${pending.id}/approve`);

  const { version, machines } = answers[`/days/2027-03-04/shift-reports/${sam.id}`];
  const form = shiftForm(
    machines.filter(({ active }) => active),
    { version },
  );
  assertFields(await sam.post(`${shiftPath()}/submit`, form), { payoutCents: 3700, finalCents: 29800 });
  await assertRefused(sam.attempt.put(shiftPath('2027-03-02'), { startCents: 1 }), 409, 'day_locked');
  assertFields(await submitAndLock(manager), { status: 'locked', profitCents: -8000, finalCents: 42000 });
  assert.deepEqual(await checkRecords(server.db), []);
});

test('invitations that release 1 left open beside a later one, or for a member, have lapsed', async (t) => {
  const copyOfInvitation = (code, email) => `
    insert into invitations (id, "storeId", email, role, "codeHash", "issuedBy", "createdAt", "expiresAt")
    select '${code}', "storeId", '${email}', 'manager', '${codeDigest(code)}', "issuedBy", "createdAt", "expiresAt"
    from invitations where id = '${invitation.id}';`;
  const { server } = await upgrade(
    t,
    copyOfInvitation('NEXT', invitation.email) + copyOfInvitation('MEMBER', sessions.sam.user.email),
  );
  const statusOf = async (code) =>
    (await server.call('POST', '/auth/lookup-invite', { body: { code } })).status;
  assert.deepEqual(await Promise.all([invitation.code, 'NEXT', 'MEMBER'].map(statusOf)), [400, 200, 400]);
});
