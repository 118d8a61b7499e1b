import { summarizeCashouts } from '@store-staff/core/cashoutTotals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { afterPaint } from '@/device/afterPaint';
import { renderScreen } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import ShiftReport from '.';

// Every label, figure and field on the screen goes through these two, so they tell what was redrawn.
const mockDrawn = [];
jest.mock('@/components/atoms/Text/Text', () => {
  const actual = jest.requireActual('@/components/atoms/Text/Text');
  const Text = (props) => {
    mockDrawn.push(...[props.children].flat().filter((child) => typeof child === 'string'));
    return actual.default(props);
  };
  return { ...actual, __esModule: true, default: Text };
});
jest.mock('@/components/atoms/Input/Input', () => {
  const Input = jest.requireActual('@/components/atoms/Input/Input').default;
  return (props) => {
    mockDrawn.push(props['aria-label']);
    return Input(props);
  };
});

const NEVER = new Promise(() => {});
const DATE = '2027-03-04';
const report = {
  businessDate: DATE,
  today: DATE,
  status: 'draft',
  version: '0',
  readings: [],
  machines: [1, 2, 3].map((number) => ({ id: `m${number}`, label: `Machine ${number}`, active: true })),
  cashouts: summarizeCashouts([{ type: 'normal', status: 'completed', count: 1, amountCents: 3000 }]),
};

const field = (label) => screen.getByLabelText(label);
const type = (label, text) =>
  act(async () => {
    fireEvent.changeText(field(label), text);
    await new Promise(afterPaint);
  });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

const openReport = async (more) => {
  const server = await startScriptedServer(({ method, path }) => {
    if (path.endsWith('/home')) return NEVER;
    return method === 'GET' ? [200, { ...report, ...more }] : null;
  });
  await signIn({ serverUrl: server.url });
  renderScreen(ShiftReport, { date: DATE });
  await screen.findByLabelText(/^Machine 3 OUT 2( Now)?$/);
};

test('the Next bar walks every field in order on a decimal pad, which stays open', async () => {
  await openReport();
  expect(field('Start').props).toMatchObject({ inputMode: 'decimal', submitBehavior: 'submit' });
  expect(field('Start').props.enterKeyHint).toBe(Platform.OS === 'ios' ? undefined : 'next');
  expect(screen.queryByRole('button', { name: 'Next field' })).toBeNull();

  fireEvent(field('Start'), 'focus');
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  const visited = Array.from({ length: 15 }, () => press('Next field') || lastFocused());
  expect(visited).toEqual([
    'Bonus',
    'Extra',
    ...[1, 2, 3].flatMap((number) =>
      ['IN 1', 'IN 2', 'OUT 1', 'OUT 2'].map((name) => `Machine ${number} ${name}`),
    ),
    'Note for the manager (optional)',
  ]);
  press('Previous field');
  expect(lastFocused()).toBe('Machine 3 OUT 2');
  expect(TextInput.prototype.blur).not.toHaveBeenCalled();

  press('Done');
  expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('Submit comes back when the system closes the keyboard', async () => {
  await openReport();
  fireEvent(field('Start'), 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('with meters and a drawer, Next skips each Before, and a keystroke still redraws little', async () => {
  const meters = { in1Cents: 1000_00, in2Cents: 0, out1Cents: 0, out2Cents: 0 };
  const lastReading = { meters, businessDate: DATE, staffName: 'Alex' };
  await openReport({
    settings: { readsMeters: true, countsDrawer: true },
    machines: report.machines.map((machine) => ({ ...machine, lastReading })),
  });
  fireEvent(field('Machine 3 OUT 1 Now'), 'focus');
  expect([1, 2, 3].map(() => press('Next field') || lastFocused())).toEqual([
    'Machine 3 OUT 2 Now',
    'To safe',
    'Counted',
  ]);

  fireEvent(field('Machine 2 IN 1 Now'), 'focus');
  await type('Machine 2 IN 1 Now', '1100');
  mockDrawn.length = 0;
  await type('Machine 2 IN 1 Now', '1100.5');
  expect(mockDrawn.sort()).toEqual(['$100.50', '$70.50', 'Final ', 'IN ', 'Machine 2 IN 1 Now']);
});

test('a keystroke redraws only its own machine and the totals', async () => {
  await openReport();
  fireEvent(field('Machine 2 IN 1'), 'focus');
  await type('Machine 2 IN 1', '10');

  mockDrawn.length = 0;
  await type('Machine 2 IN 1', '100');
  expect(mockDrawn.sort()).toEqual(['$100.00', '$70.00', 'Final ', 'IN ', 'IN 1', 'Machine 2 IN 1']);
});

test('a long report draws a far machine only when the focus goes there', async () => {
  const machines = Array.from({ length: 100 }, (_, index) => ({
    id: `m${index + 1}`,
    label: `Machine ${index + 1}`,
    active: true,
  }));
  await openReport({ machines });
  expect(screen.queryByLabelText('Machine 100 OUT 2')).toBeNull();

  fireEvent(field('Note for the manager (optional)'), 'focus');
  press('Previous field');
  expect(lastFocused()).toBe('Machine 100 OUT 2');
  expect(screen.queryByLabelText('Machine 50 IN 1')).toBeNull();
});
