import { AppError, invalidFields } from '@store-staff/core/errors';
import { DATE, memoryStorage, modelServer, startPhone } from '@/testing/draftSetup';
import { conflictsOf, refusalOf, shownField, syncStateOf, unsyncedOf } from './logic/draft';
import { SHIFT_REPORT } from './logic/kinds';

let server;
let phone;

const state = () => syncStateOf(phone.draft());
const textOf = (name) => shownField(phone.draft(), name).text;
const offline = () => Promise.reject(new AppError('no_connection'));

/** The next request goes through `carry`, and later ones as usual. */
const onNextRequest = (carry) => {
  const usual = phone.carry;
  phone.carry = (send) => {
    phone.carry = usual;
    return carry(send);
  };
};
const loseNextReply = () => onNextRequest((send) => send() && offline());

beforeEach(async () => {
  server = modelServer();
  phone = await startPhone(server);
  await phone.live.receive(server.get());
});

describe('syncing', () => {
  test('text stays as typed, and counts as synced only once acknowledged', async () => {
    await phone.live.edit({ startCents: '20.', 'm1/in1Cents': '19,99', note: ' Jam ' });
    expect(state()).toBe('waiting');
    await phone.storedDrafts.syncAll();
    expect(server.values).toEqual({ startCents: 2000, 'm1/in1Cents': 1999, note: 'Jam' });
    expect([state(), textOf('startCents'), textOf('note')]).toEqual(['synced', '20.', ' Jam ']);
  });

  test('a note loses half an emoji and keeps a whole one, as it does on the server', async () => {
    await phone.live.edit({ note: 'Jam 👍\ud83d' });
    await phone.storedDrafts.syncAll();
    expect(server.values.note).toBe('Jam 👍');
  });

  test('unreadable text stays on the phone while the rest syncs', async () => {
    await phone.live.edit({ startCents: '49.995', bonusCents: '5', note: 'x'.repeat(501) });
    await phone.storedDrafts.syncAll();
    await phone.restart();
    expect(server.values).toEqual({ bonusCents: 500 });
    expect([state(), textOf('startCents')]).toEqual(['unreadable', '49.995']);
    await expect(phone.live.submit()).rejects.toMatchObject({
      details: {
        fields: { startCents: 'Use at most two decimal places', note: 'Use at most 500 characters' },
      },
    });
  });

  test('a reply does not acknowledge what was typed while it travelled', async () => {
    await phone.live.edit({ startCents: '2' });
    onNextRequest(async (send) => {
      await phone.live.edit({ startCents: '20' });
      phone.carry = offline;
      return send();
    });
    await phone.storedDrafts.syncAll();
    expect([server.values.startCents, state(), textOf('startCents')]).toEqual([200, 'waiting', '20']);
  });

  test('a lost reply, an app kill and more typing in the same field are no conflict', async () => {
    await phone.live.edit({ startCents: '20' });
    loseNextReply();
    await phone.storedDrafts.syncAll();
    await phone.restart();
    await phone.live.edit({ startCents: '200' });
    await phone.storedDrafts.syncAll();
    expect([server.values.startCents, state()]).toEqual([20000, 'synced']);
  });

  test('a save that lands late cannot bring back a figure that was erased', async () => {
    let deliver;
    await phone.live.edit({ startCents: '5' });
    onNextRequest((send) => (deliver = send) && offline());
    await phone.storedDrafts.syncAll();
    await phone.live.edit({ startCents: '' });
    expect(state()).toBe('waiting');
    await phone.storedDrafts.syncAll();
    expect(deliver).toThrow(AppError);
    expect([server.values.startCents, state()]).toEqual([null, 'empty']);
  });

  test('a report that arrives out of order is ignored', async () => {
    const early = server.get();
    await phone.live.edit({ startCents: '200' });
    await phone.storedDrafts.syncAll();
    phone.carry = offline;
    await phone.live.receive(early);
    expect([state(), textOf('startCents')]).toEqual(['synced', '200']);
  });

  test('a server that was restored from a backup is followed', async () => {
    await phone.live.edit({ startCents: '200' });
    await phone.storedDrafts.syncAll();
    Object.assign(server, { values: {}, revision: 0 });
    await phone.live.edit({ bonusCents: '5' });
    await phone.storedDrafts.syncAll();
    expect([server.values.bonusCents, state()]).toEqual([500, 'synced']);
  });
});

describe('two phones', () => {
  test('only a field that both changed differently asks, and it holds nothing else back', async () => {
    await phone.live.edit({ startCents: '200', bonusCents: '5', 'm1/in1Cents': '1' });
    server.type({ startCents: 25000, bonusCents: 500, extraCents: 1500 });
    await phone.storedDrafts.syncAll();
    expect(conflictsOf(phone.draft())).toEqual([
      { name: 'startCents', text: '200', value: 20000, theirs: 25000 },
    ]);
    expect([server.values['m1/in1Cents'], server.values.startCents, textOf('extraCents')]).toEqual([
      100,
      25000,
      '15.00',
    ]);
  });

  test.each([
    ['mine', 20000, '200'],
    ['theirs', 25000, '250.00'],
  ])('keeping %s settles it', async (choice, cents, text) => {
    await phone.live.edit({ startCents: '200' });
    await phone.live.receive(server.type({ startCents: 25000 }));
    await phone.live.resolve('startCents', choice);
    await phone.storedDrafts.syncAll();
    expect([server.values.startCents, textOf('startCents'), state()]).toEqual([cents, text, 'synced']);
  });

  test('a draft started before the report ever loaded overwrites nothing', async () => {
    server.type({ startCents: 25000 });
    phone = await startPhone(server);
    await phone.live.edit({ startCents: '200' });
    await phone.storedDrafts.syncAll();
    expect([server.values.startCents, state()]).toEqual([25000, 'conflict']);
  });

  test('Submit never sends a figure that its user has not seen', async () => {
    await phone.live.edit({ startCents: '200' });
    server.type({ extraCents: 1500 });
    await expect(phone.live.submit()).rejects.toMatchObject({ code: 'stale_version' });
    expect([server.status, textOf('extraCents')]).toEqual(['draft', '15.00']);
    await expect(phone.live.submit()).resolves.toMatchObject({ status: 'submitted', extraCents: 1500 });
  });
});

describe('refusals', () => {
  test.each([
    ['submitted', 'already_submitted'],
    ['locked', 'day_locked'],
  ])('a draft that finds its report %s stays readable, apart from the form', async (status, code) => {
    await phone.live.edit({ startCents: '200' });
    server.type({ startCents: 100 });
    server.status = status;
    await phone.storedDrafts.syncAll();
    await phone.restart();
    await phone.live.edit({ startCents: '9' });
    expect([refusalOf(phone.draft()).code, textOf('startCents')]).toEqual([code, '1.00']);
    expect(unsyncedOf(phone.draft())).toMatchObject([{ name: 'startCents', text: '200' }]);
    await phone.live.discard();
    expect(refusalOf(phone.draft())).toBeNull();
  });

  test('a refused date is not retried unasked, and its figures can move to another', async () => {
    await phone.live.edit({ startCents: '200' });
    onNextRequest(() => Promise.reject(invalidFields({ date: 'That date is in the future' })));
    await phone.storedDrafts.syncAll();
    await phone.storedDrafts.syncAll();
    expect([server.revision, refusalOf(phone.draft()).message]).toEqual([0, 'That date is in the future']);

    await phone.live.moveTo('2027-03-03');
    await phone.restart();
    expect(state()).toBe('empty');
    expect(
      shownField(phone.storedDrafts.open(SHIFT_REPORT, '2027-03-03').getState().draft, 'startCents').text,
    ).toBe('200');
  });

  test('moved figures overwrite nothing on the other date, and are lost nowhere', async () => {
    const wrongDate = phone.storedDrafts.open(SHIFT_REPORT, '2027-03-05');
    await wrongDate.edit({ startCents: '200', bonusCents: '5', extraCents: '15' });
    await phone.live.receive(server.type({ startCents: 100 }));
    await phone.live.edit({ bonusCents: '6' });
    await wrongDate.moveTo(DATE);
    expect(conflictsOf(phone.draft())).toMatchObject([{ name: 'startCents', value: 20000, theirs: 100 }]);
    expect([textOf('bonusCents'), textOf('extraCents')]).toEqual(['6', '15']);
    expect(unsyncedOf(wrongDate.getState().draft)).toMatchObject([{ name: 'bonusCents', text: '5' }]);
  });

  test('figures moved to a locked date are refused there, readably', async () => {
    const wrongDate = phone.storedDrafts.open(SHIFT_REPORT, '2027-03-05');
    await wrongDate.edit({ startCents: '200' });
    await phone.live.receive({ ...server.get(), status: 'locked' });
    await wrongDate.moveTo(DATE);
    expect([state(), unsyncedOf(phone.draft())[0].text]).toEqual(['refused', '200']);
  });

  test.each(['unauthorized', 'too_many_attempts', 'internal'])(
    '%s leaves the draft waiting',
    async (code) => {
      await phone.live.edit({ startCents: '200' });
      onNextRequest(() => Promise.reject(new AppError(code)));
      await expect(phone.live.saveNow()).rejects.toMatchObject({ code });
      expect(state()).toBe('waiting');
    },
  );
});

describe('the phone’s storage', () => {
  test('reading a report stores nothing', async () => {
    await phone.live.receive(server.type({ startCents: 100 }));
    expect(phone.storage.records.size).toBe(0);
  });

  test('keystrokes during a slow write share the next one', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem');
    await Promise.all(['1', '12', '123', '1234'].map((text) => phone.live.edit({ startCents: text })));
    await phone.restart();
    expect([setItem.mock.calls.length, textOf('startCents')]).toEqual([2, '1234']);
  });

  test('a failed write shows until one succeeds', async () => {
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await phone.live.edit({ startCents: '2' });
    expect(phone.live.getState().saveFailed).toBe(true);
    await phone.live.edit({ startCents: '20' });
    expect(phone.live.getState().saveFailed).toBe(false);
  });

  test('storage that could not be read is not written over', async () => {
    await phone.live.edit({ startCents: '200' });
    jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Busy'));
    await phone.restart();
    await phone.live.edit({ bonusCents: '5' });
    expect(phone.live.getState().saveFailed).toBe(true);
    await phone.restart();
    expect(textOf('startCents')).toBe('200');
  });

  test('old drafts are pruned once synced, and never before', async () => {
    const type = (date) => phone.storedDrafts.open(SHIFT_REPORT, date).edit({ startCents: '1' });
    await Promise.all(['2027-02-24', '2027-02-25', DATE].map(type));
    await phone.storedDrafts.syncAll();
    await type('2027-01-01');
    await phone.restart();
    expect([...phone.storage.records.keys()].map((key) => key.slice(-10)).sort()).toEqual([
      '2027-01-01',
      '2027-02-25',
      DATE,
    ]);
  });

  test('a damaged record, another format and another user’s draft are left alone', async () => {
    await phone.live.edit({ startCents: '200' });
    const [[key, record]] = phone.storage.records;
    const records = new Map([
      [key, record.replace('"format":1', '"format":2')],
      ['sam|shift-report|2027-03-03', '{"form'],
      [key.replace('sam', 'samira'), record],
    ]);
    phone = await startPhone(server, memoryStorage(records));
    expect([phone.storedDrafts.store.getState().byKey, records.size]).toEqual([{}, 3]);
  });
});

test('a draft that is erased again reads as not started', async () => {
  for (const startCents of ['1', '']) await phone.live.edit({ startCents }).then(phone.live.sync);
  expect([server.revision, state()]).toEqual([2, 'empty']);
});

test('Submit behind a sync that times out fails with it, and the next one is sent', async () => {
  await phone.live.edit({ startCents: '200' });
  const timeOut = await new Promise((sent) => {
    onNextRequest(() => new Promise(sent).then(offline));
    phone.live.sync();
  });
  const submitting = phone.live.submit();
  timeOut();
  await expect(submitting).rejects.toMatchObject({ code: 'no_connection' });
  expect(server.revision).toBe(0);
  await expect(phone.live.submit()).resolves.toMatchObject({ status: 'submitted' });
});
