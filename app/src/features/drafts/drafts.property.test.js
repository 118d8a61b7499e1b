import { AppError } from '@store-staff/core/errors';
import fc from 'fast-check';
import { modelServer, startPhone } from '@/testing/draftSetup';
import { conflictsOf, shownField, syncStateOf, valuesOf } from './logic/draft';
import { readText } from './logic/kinds';

const RUNS = { seed: 20270304, numRuns: 300 };
const FIELDS = ['startCents', 'bonusCents', 'm1/in1Cents', 'm1/out2Cents'];

const settle = () => new Promise((resolve) => setImmediate(resolve));

const stepOf = (type, shape) => fc.record({ type: fc.constant(type), who: fc.nat(1), ...shape });
const typing = stepOf('type', {
  field: fc.nat(FIELDS.length - 1),
  text: fc.constantFrom('', '1', '1.', '2', '3,5', '1.234'),
});
const steps = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: typing },
    { weight: 4, arbitrary: stepOf('sync') },
    { weight: 5, arbitrary: stepOf('arrive', { pick: fc.nat() }) },
    { weight: 5, arbitrary: stepOf('reply', { pick: fc.nat() }) },
    { weight: 2, arbitrary: stepOf('timeOut', { pick: fc.nat() }) },
    { weight: 2, arbitrary: stepOf('read') },
    { weight: 1, arbitrary: stepOf('kill') },
  ),
  { maxLength: 80, size: 'max' },
);

/** Two phones on a network where any request may arrive late, twice or never, and so may its reply. */
const play = async (script, fieldFor) => {
  const server = modelServer();
  const phones = [await startPhone(server), await startPhone(server)];
  const lastTyped = [{}, {}];
  const requests = [];
  const replies = [];
  const timeOut = ({ reject }) => reject(new AppError('no_connection'));
  const take = (list, pick) => list.splice(pick % list.length, 1)[0];
  const carry = (send) => new Promise((resolve, reject) => requests.push({ send, resolve, reject }));
  const arrive = ({ send, resolve, reject }) => {
    try {
      const report = send();
      replies.push(() => resolve(report));
    } catch (error) {
      replies.push(() => reject(error));
    }
  };
  phones.forEach((phone) => (phone.carry = carry));

  const actions = {
    type: (phone, { who, field, text }) => {
      lastTyped[who][fieldFor(who, field)] = text;
      return phone.live.edit({ [fieldFor(who, field)]: text });
    },
    sync: (phone) => void phone.storedDrafts.syncAll(),
    read: ({ live }) => void carry(server.get).then(live.receive, () => {}),
    // A request stays on the network after it has arrived or timed out, and may arrive again.
    arrive: (_phone, { pick }) =>
      requests.length > 0 && arrive(requests.at(-1 - (pick % Math.min(requests.length, 3)))),
    timeOut: (_phone, { pick }) =>
      requests.length > 0 && timeOut(requests.at(-1 - (pick % Math.min(requests.length, 2)))),
    reply: (_phone, { pick }) => take(replies, pick)?.(),
    kill: (phone) => phone.restart(),
  };
  for (const step of script) {
    await actions[step.type](phones[step.who], step);
    await settle();
  }

  phones.forEach((phone) => (phone.carry = async (send) => send()));
  requests.forEach(timeOut);
  const syncBoth = async () => {
    for (const phone of [...phones, ...phones]) await phone.live.saveNow();
  };
  await syncBoth();
  // Whatever was still on its way arrives after everything looks settled.
  requests.forEach(arrive);
  await syncBoth();
  return { server, phones, lastTyped, syncBoth };
};

test('phones that type into different fields never conflict, and the last text typed always wins', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { server, phones, lastTyped } = await play(script, (who, field) => FIELDS[who * 2 + (field % 2)]);
      phones.forEach((phone, who) => {
        expect(conflictsOf(phone.draft())).toEqual([]);
        for (const [name, text] of Object.entries(lastTyped[who])) {
          const { value } = readText(name, text);
          expect(shownField(phone.draft(), name).text).toBe(text);
          if (value === undefined) expect(syncStateOf(phone.draft())).toBe('unreadable');
          else expect(server.values[name] ?? null).toBe(value);
        }
      });
    }),
    RUNS,
  ));

test('phones that type into the same fields agree with the server once they have chosen', () =>
  fc.assert(
    fc.asyncProperty(steps, fc.constantFrom('mine', 'theirs'), async (script, choice) => {
      const readable = script.filter(({ text }) => text !== '1.234');
      const { server, phones, syncBoth } = await play(readable, (_who, field) => FIELDS[field]);
      for (const phone of phones) {
        for (const { name } of conflictsOf(phone.draft())) await phone.live.resolve(name, choice);
        await syncBoth();
      }
      const figures = (values) => FIELDS.map((name) => values[name] ?? null);
      for (const phone of phones) {
        expect(['synced', 'empty']).toContain(syncStateOf(phone.draft()));
        expect(figures(valuesOf(phone.draft()))).toEqual(figures(server.values));
      }
    }),
    RUNS,
  ));
