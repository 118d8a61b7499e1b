import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import {
  assertFields,
  shareServer,
  shiftForm,
  shiftPath,
  STORE_FORM,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const REOPEN = '/days/2027-03-04/reopen';
const trailOf = async (manager) => (await manager.get('/audit')).items;
const lastChanges = async (manager) => (await trailOf(manager))[0].details.changes;

test('a shift report that is submitted again names each corrected figure, old and new', async () => {
  const { manager, sam, machines } = await openStore();
  const form = shiftForm(machines);
  await sam.post(`${shiftPath()}/submit`, form);
  assert.equal(await lastChanges(manager), undefined);

  await manager.post(REOPEN, { staffIds: [sam.id], reason: 'Machine 2 cannot be 0' });
  assertFields((await sam.put(shiftPath(), { startCents: 7 })).reopened, {
    byName: 'Alex Rivera',
    reason: 'Machine 2 cannot be 0',
  });
  form.startCents = 21000;
  form.readings[1].in1Cents = 4000;
  await sam.post(`${shiftPath()}/submit`, form);
  assert.deepEqual(await lastChanges(manager), [
    { figure: 'startCents', from: 20000, to: 21000 },
    { figure: 'finalCents', from: 33000, to: 38000 },
    { machineLabel: 'Machine 2', figure: 'in1Cents', from: 0, to: 4000 },
  ]);

  await manager.post(REOPEN, { staffIds: [sam.id] });
  await sam.post(`${shiftPath()}/submit`, form);
  assert.deepEqual(await lastChanges(manager), []);
});

test('so does the store report', async () => {
  const { manager } = await openStore();
  await manager.post(`${storePath()}/submit`, STORE_FORM);
  await manager.post(REOPEN, { storeReport: true });
  await manager.post(`${storePath()}/submit`, { ...STORE_FORM, laborCents: 10000, note: 'Ice' });
  assert.deepEqual(await lastChanges(manager), [
    { figure: 'laborCents', from: 12000, to: 10000 },
    { figure: 'profitCents', from: -20000, to: -18000 },
    { figure: 'finalCents', from: 30000, to: 32000 },
    { figure: 'note', from: null, to: 'Ice' },
  ]);
});

test('a customer or a machine that is renamed after a lock leaves its old and its new name', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await sam.pay(dana, 3000);
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await submitAndLock(manager);
  server.clock.advance(DAY_MS);
  await sam.patch(`/customers/${dana.id}`, { name: 'Leo Marsh' });
  await manager.patch(`/machines/${machines[0].id}`, { label: 'Corner' });
  assert.deepEqual(
    (await trailOf(manager)).slice(0, 2).map(({ actorId, details }) => [actorId, details.from, details.to]),
    [
      [manager.id, { label: 'Machine 1' }, { label: 'Corner' }],
      [sam.id, { name: 'Dana Ruiz' }, { name: 'Leo Marsh' }],
    ],
  );
});
