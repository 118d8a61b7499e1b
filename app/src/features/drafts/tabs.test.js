import { AppError } from '@store-staff/core/errors';
import fc from 'fast-check';
import { memoryStorage, modelServer, startPhone } from '@/testing/draftSetup';
import { conflictsOf, shownField, syncStateOf } from './logic/draft';
import { readText } from './logic/kinds';

const FIELDS = ['startCents', 'bonusCents', 'm1/in1Cents'];

const offline = () => Promise.reject(new AppError('no_connection'));
const textsOf = (tab) => FIELDS.map((name) => shownField(tab.draft(), name).text);

/** Two offline tabs on one storage. Each hears of the other's writes only at `hear(index)`. */
const openTabs = async (server) => {
  const shared = memoryStorage();
  const news = [[], []];
  const tabs = [];
  for (const index of [0, 1]) {
    const setItem = async (key, record) => {
      news[1 - index].push([key, record]);
      await shared.setItem(key, record);
    };
    tabs.push(Object.assign(await startPhone(server, { ...shared, setItem }), { carry: offline }));
  }
  const hear = async (index) => {
    for (const [key, record] of news[index].splice(0)) await tabs[index].storedDrafts.noteStored(key, record);
  };
  const hearAll = async () => {
    while (news.flat().length > 0) for (const index of [0, 1]) await hear(index);
  };
  return { tabs, hear, hearAll, openThird: () => startPhone(server, shared) };
};

test('what two tabs type at the same moment is all stored', async () => {
  const { tabs, hearAll, openThird } = await openTabs(modelServer());
  await tabs[0].live.edit({ startCents: '200' });
  await tabs[1].live.edit({ bonusCents: '5' });
  await hearAll();
  for (const tab of [...tabs, await openThird()]) expect(textsOf(tab)).toEqual(['200', '5', '']);
});

test('a tab that knows of another phone’s figure does not let the other tab overwrite it', async () => {
  const server = modelServer();
  const { tabs, hearAll } = await openTabs(server);
  await tabs[0].live.receive(server.get());
  await tabs[1].live.receive(server.type({ startCents: 25000 }));
  await tabs[0].live.edit({ startCents: '200' });
  await hearAll();
  expect(conflictsOf(tabs[1].draft())).toMatchObject([{ value: 20000, theirs: 25000 }]);
});

test('a discarded figure does not come back from the other tab', async () => {
  const { tabs, hearAll, openThird } = await openTabs(modelServer());
  await tabs[0].live.edit({ startCents: '200' });
  await hearAll();
  await tabs[1].live.discard();
  await tabs[0].live.edit({ bonusCents: '5' });
  await hearAll();
  expect(textsOf(await openThird())).toEqual(['', '5', '']);
});

test('a draft that was stored before edits were counted opens, and takes typing from another tab', async () => {
  const start = { text: '200', value: 20000, unsynced: { from: null, theirs: null, sent: [] } };
  const draft = { version: '0', status: 'draft', fields: { startCents: start }, refusal: null };
  const record = JSON.stringify({ format: 1, kindName: 'shift-report', date: '2027-03-04', draft });
  const key = 'sam|shift-report|2027-03-04';
  const tab = await startPhone(modelServer(), memoryStorage(new Map([[key, record]])));
  await tab.live.edit({ bonusCents: '5' });
  await tab.storedDrafts.noteStored(key, record);
  expect(textsOf(tab)).toEqual(['200', '5', '']);
});

test('whichever tab types, syncs or loses a reply, the last text typed reaches both and the server', () => {
  const step = fc.record({
    action: fc.constantFrom('type', 'type', 'sync', 'loseReply', 'read', 'hear'),
    who: fc.nat(1),
    field: fc.nat(FIELDS.length - 1),
    text: fc.constantFrom('', '1', '2', '3,5'),
  });
  const play = async (script) => {
    const server = modelServer();
    const { tabs, hear, hearAll, openThird } = await openTabs(server);
    const typed = FIELDS.map(() => '');
    const sync = (tab, carry) => Object.assign(tab, { carry }).storedDrafts.syncAll();
    for (const { action, who, field, text } of script) {
      const tab = tabs[who];
      // A write reaches the other tab sooner than a person or a request can.
      if (action !== 'read') await hear(who);
      if (action === 'type') await tab.live.edit({ [FIELDS[field]]: (typed[field] = text) });
      if (action === 'sync') await sync(tab, async (send) => send());
      if (action === 'loseReply')
        await sync(tab, async (send, method) => (method === 'put' ? send() && offline() : send()));
      if (action === 'read') await tab.live.receive(server.get());
    }
    await hearAll();

    const values = FIELDS.map((name, index) => readText(name, typed[index]).value);
    for (const tab of [await openThird(), ...tabs]) {
      await Object.assign(tab, { carry: async (send) => send() }).live.saveNow();
      expect(['synced', 'empty']).toContain(syncStateOf(tab.draft()));
      expect(FIELDS.map((name) => shownField(tab.draft(), name).value)).toEqual(values);
    }
    expect(FIELDS.map((name) => server.values[name] ?? null)).toEqual(values);
  };
  return fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), play), {
    seed: 20270304,
    numRuns: 300,
  });
});
