// Has an installed checkout of a release write every kind of record, and keeps its database and its answers for
// `server/scenarios/upgrade.test.js`. With TEST_DATABASE_URL it does so on PostgreSQL, and needs `pg_dump`.
//
//   node scripts/write-upgrade-fixture.js CHECKOUT server/scenarios/release-1
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';

const [checkout, folder] = process.argv.slice(2);
const released = (path) => import(pathToFileURL(join(checkout, 'server', path)));
const { startTestServer } = await released('testing/server.js');
const { readingOf, withoutProof } = await released('testing/client.js');
const { populateStore, shiftForm, shiftPath, STORE_FORM, storePath, submitAndLock } =
  await released('testing/store.js');
const { sqliteFileIn } = await released('db/sqlite.js');

const DATES = ['2027-03-02', '2027-03-03', '2027-03-04'];
const [LOCKED, OPEN, TODAY] = DATES;
const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const server = await startTestServer({ now: `${LOCKED}T18:00Z` });
const { manager, sam, dana, machines } = await populateStore(await server.openStore());
const [tess, former] = [await manager.hire('Tess Ng'), await manager.hire('Fred Gone')];
const maria = await sam.addCustomer('María O’Neil-López', '+1 (555) 777-0199');
await sam.addCustomer('Table 12', '555 000 0012');
machines.push(await manager.post('/machines', { label: 'Retired' }));

const payEveryKind = async () => {
  await sam.pay(dana, 3000, { note: 'Line one\nline two' });
  await tess.pay(maria, 999_999_999, { type: 'bonus' });
  await sam.pay(maria, undefined, { type: 'voucher', voucherCode: (await manager.issueVoucher(5000)).code });
  for (const action of ['approve', 'reject'])
    await manager.post(`/cashouts/${(await sam.pay(dana, 2000, withoutProof)).id}/${action}`);
  await manager.post(`/cashouts/${(await sam.pay(dana, 63000)).id}/reverse`, { reason: 'Meant $63' });
};

await payEveryKind();
await former.pay(dana, 1250);
for (const person of [sam, former]) await person.post(`${shiftPath(LOCKED)}/submit`, shiftForm(machines));
await tess.put(shiftPath(LOCKED), { startCents: 10000 });
await submitAndLock(manager, LOCKED);
await manager.patch(`/machines/${machines.pop().id}`, { active: false });
await manager.patch(`/staff/${former.id}`, { active: false });
await manager.post(`/staff/${former.id}/erase`);

server.clock.set(`${OPEN}T18:00Z`);
for (const person of [sam, tess])
  await person.post(`${shiftPath(OPEN)}/submit`, shiftForm(machines, { note: 'Quiet' }));
await manager.post(`${storePath(OPEN)}/submit`, STORE_FORM);
await payEveryKind();
await manager.post(`/days/${OPEN}/reopen`, { staffIds: [tess.id] });

server.clock.set(`${TODAY}T18:00Z`);
const pending = await sam.pay(dana, 700, withoutProof);
const retiredId = randomUUID();
await sam.post('/cashouts/settle', { clientRequestId: retiredId });
await sam.put(shiftPath(TODAY), {
  startCents: 20000,
  readings: [readingOf(machines[0], [100, null, 0, null])],
});
await manager.put(storePath(TODAY), { laborCents: 12000 });
await manager.post(`/vouchers/${(await manager.issueVoucher(100)).id}/void`);
const voucher = await manager.issueVoucher(2500);
const invitation = await manager.post('/invites', { email: 'new@example.com', role: 'staff' });
await manager.patch(`/staff/${tess.id}`, { role: 'manager' });
await tess.call('POST', '/stores', { name: 'High Street', timezone: 'Europe/London' });
await sam.call('PATCH', '/me', { phone: '555 303 0303', address: '1 Elm Row' });
await sam.call('POST', '/me/deletion-request');
await server.call('POST', '/auth/forgot-password', { body: { email: tess.email } });
await server.call('POST', '/auth/sign-in', { body: { email: tess.email, password: 'mistyped' } });

const signIn = async ({ email, password }) =>
  (await server.call('POST', '/auth/sign-in', { body: { email, password } })).body;
const sessions = { manager: await signIn(manager), sam: await signIn(sam) };
await fetch(`${server.url}/api/v1/me/photo`, {
  method: 'PUT',
  headers: { authorization: `Bearer ${sessions.sam.accessToken}`, 'content-type': 'image/png' },
  body: Buffer.from(ONE_PIXEL_PNG, 'base64'),
});

const answers = {};
for (const path of [
  ...['home', 'customers', 'customers?q=maria', 'customers?q=2013', 'cashouts', 'vouchers'],
  ...['machines', 'staff', 'invites', 'audit', 'days', 'unlocked-days', `customers/${dana.id}`],
  ...DATES.flatMap((date) => [
    `days/${date}/store-report`,
    ...[sam, tess].map(({ id }) => `days/${date}/shift-reports/${id}`),
  ]),
  ...['cashouts', 'shifts', 'days'].map((sheet) => `exports/${sheet}.csv?from=${LOCKED}&to=${TODAY}`),
])
  answers[`/${path}`] = await manager.get(`/${path}`);
await server.stop();

const dialect = server.databaseUrl ? 'postgres' : 'sqlite';
const keep = (name, content) => writeFileSync(join(folder, `${dialect}.${name}.gz`), gzipSync(content));
const dump = () =>
  execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl])
    .toString()
    // Commands for psql, and settings that an older server does not know.
    .replaceAll(/^(\\|SET \w+_timeout).*\n/gm, '');
keep('database', server.databaseUrl ? dump() : readFileSync(sqliteFileIn(server.dataDir)));
keep(
  'json',
  JSON.stringify({ now: server.clock(), sessions, pending, retiredId, voucher, invitation, answers }),
);
await server.remove();
