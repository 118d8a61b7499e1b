import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ACTIONS, describeEvent } from './auditSentences';

const SERVER_DIR = path.join(__dirname, '../../../../server');

const recordedActions = () =>
  readdirSync(SERVER_DIR, { recursive: true })
    .filter((name) => /(?<!\.test)\.js$/.test(name))
    .flatMap((name) => readFileSync(path.join(SERVER_DIR, name), 'utf8').match(/recordEvent\([^;]*/g) ?? [])
    .flatMap((call) =>
      call.includes('`cashout_${decision}`')
        ? ['cashout_approved', 'cashout_rejected', 'cashout_reversed']
        : call.match(/(?<=')[a-z]+(_[a-z]+)+(?=')/g),
    );

const DETAILS = {
  amountCents: 2000,
  count: 3,
  payoutCents: 3500,
  profitCents: 40000,
  finalCents: 90000,
  from: 'staff',
  to: 'manager',
  role: 'staff',
};

const SETTINGS_CHANGE = {
  from: { dayEndsAtHour: 0, countsDrawer: false },
  to: { dayEndsAtHour: 6, countsDrawer: true },
};

const MACHINE_CHANGE = { label: 'Machine 1', to: { label: 'Corner', active: false } };

const CUSTOMER_CHANGE = {
  customerName: 'Dana',
  from: { name: 'Dana', phone: '5550100', note: null },
  to: { name: 'Leo', phone: '5550101', note: 'Ask for ID' },
};

const sentenceOf = (action, fields) =>
  describeEvent({
    action,
    actorId: 'a',
    actorName: 'Alex',
    staffId: 's',
    staffName: 'Sam',
    details:
      {
        settings_changed: SETTINGS_CHANGE,
        machine_changed: MACHINE_CHANGE,
        customer_changed: CUSTOMER_CHANGE,
        store_renamed: { from: 'Maple', to: 'Oak' },
      }[action] ?? DETAILS,
    ...fields,
  }).sentence;

test('every action that the server records has a sentence', () => {
  expect([...new Set(recordedActions())].sort()).toEqual(Object.keys(ACTIONS).sort());
});

test('each sentence says who did what', () => {
  expect(Object.keys(ACTIONS).map((action) => sentenceOf(action))).toEqual([
    'Alex approved Sam’s cashout of $20.00',
    'Alex rejected Sam’s cashout of $20.00',
    'Alex reversed Sam’s cashout of $20.00',
    'Alex issued 3 vouchers of $20.00',
    'Alex voided a voucher of $20.00',
    'Alex finished and submitted Sam’s shift report: Payout $35.00, Final $900.00',
    'Alex reopened Sam’s shift report',
    'Alex submitted the store report: Profit $400.00, Final $900.00',
    'Alex reopened the store report',
    'Alex locked the day: Profit $400.00, Final $900.00',
    'Alex changed the settings: Day’s end from midnight to 6 AM; Drawer count from no to yes',
    'Alex renamed Machine 1 to Corner. Alex deactivated Machine 1',
    'Alex marked 3 machines as having no IN 2 and OUT 2',
    'Alex renamed the customer Dana to Leo. Alex changed Dana’s phone from 555 0100 to 555 0101. Alex put the note “Ask for ID” on Dana',
    'Alex imported a list with 3 new customers',
    'Alex renamed the store from Maple to Oak',
    'Alex changed Sam’s role from staff to manager',
    'Alex joined the store as staff',
    'Alex deactivated Sam’s account',
    'Alex reactivated Sam’s account',
    'Alex removed Sam from the store',
    'Alex corrected Sam’s name',
    'Alex issued a password reset code for Sam',
    'Alex confirmed the staff list after a restore',
    'Alex erased Sam’s personal data',
  ]);
});

test('a self-approval, the server’s own act and an action from a newer server all read plainly', () => {
  expect(sentenceOf('cashout_approved', { staffId: 'a' })).toBe('Alex approved their own cashout of $20.00');
  expect(sentenceOf('staff_erased', { actorId: null, actorName: null })).toBe(
    'The server erased Sam’s personal data',
  );
  expect(sentenceOf('safe_opened')).toBe('Alex recorded “safe opened”');
});

test('a report that its author submits again lists its figures as old and new', () => {
  const changes = [
    { machineLabel: 'Machine 2', figure: 'in1Cents', from: null, to: 4000 },
    { figure: 'finalCents', from: 86000, to: 90000 },
  ];
  expect(
    describeEvent({ action: 'shift_submitted', actorName: 'Sam', details: { ...DETAILS, changes } }),
  ).toMatchObject({
    sentence: 'Sam submitted their shift report: Payout $35.00, Final $900.00',
    corrections: ['Machine 2 IN 1 went from $0.00 to $40.00', 'Final went from $860.00 to $900.00'],
  });
});

test('a line cannot break between a minus and its amount', () => {
  expect(sentenceOf('day_locked', { details: { profitCents: -1, finalCents: 0 } })).toBe(
    'Alex locked the day: Profit −\u2060$0.01, Final $0.00',
  );
});
