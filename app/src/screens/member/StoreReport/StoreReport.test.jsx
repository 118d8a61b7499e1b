import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import Exports from '@/screens/member/Exports';
import { renderScreen } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import { shiftWith, storeReportWith } from '@/testing/storeReport';
import StoreReport from '.';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const DATE = '2027-03-04';
const TRENDS = { days: [{ businessDate: DATE, status: 'draft', profitCents: 60000 }], machines: [] };

const serve = async (reply) => {
  const { url, requests } = await startScriptedServer(reply);
  await signIn({ role: 'manager', serverUrl: url });
  return requests;
};

const openReport = async (report) => {
  await serve(({ path }) => [200, path.includes('/trends') ? TRENDS : report]);
  renderScreen(StoreReport, { date: DATE });
  await screen.findByLabelText(/^Profit for 1 day/);
};

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const sharedFile = async () => {
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  return new File(Sharing.shareAsync.mock.lastCall[0]);
};

test('Profit and Final follow each keystroke, and vanish over unreadable text', async () => {
  await openReport(storeReportWith());
  const typed = { 'Bank Start': '500', Labor: '120', Bonus: '30', 'Food + Supply': '50,00' };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(screen.getByLabelText(label), text);
  expect(screen.getByLabelText('Profit $400.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Final $900.00')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Labor'), '12.3.4');
  expect(screen.getByLabelText('Profit not known yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Final not known yet')).toBeOnTheScreen();
});

test('a team of twelve is folded, with whoever is missing in sight', async () => {
  const shifts = Array.from({ length: 12 }, (_, index) =>
    shiftWith({
      staffId: `${index}`,
      staffName: `Person ${index + 1}`,
      ...(index === 11 && { state: 'missing', needsLockReason: true }),
    }),
  );
  await openReport(storeReportWith({ shifts }));
  expect(screen.getByText('11 of 12 in')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Person/).map(({ children }) => children[0])).toEqual([
    'Person 12',
    'Person 1',
    'Person 2',
  ]);
  press('Show all 12 people');
  expect(screen.getAllByText(/^Person/)).toHaveLength(12);
});

test('the day is shared as a PDF whose name and text say that it is provisional', async () => {
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'random-name.pdf');
    printed.write(html);
    return { uri: printed.uri };
  });
  await openReport(storeReportWith());
  fireEvent.changeText(screen.getByLabelText('Labor'), '1x');
  press('Print, share or export');
  expect(screen.getByText(/have not reached the server/)).toBeOnTheScreen();
  press('Share PDF');

  const file = await sharedFile();
  expect(file.name).toBe('maple-street-store-report-2027-03-04-provisional.pdf');
  expect(await file.text()).toMatch(/PROVISIONAL.*Not submitted.*Profit.*\$600\.00/s);
});

test('a CSV reaches the share sheet with its byte order mark and accents', async () => {
  const requests = await serve(({ path }) =>
    path.endsWith('/home')
      ? [200, { businessDate: '2027-01-06' }]
      : [200, '\ufeffé\r\n', 'text/csv; charset=utf-8'],
  );
  renderScreen(Exports);
  fireEvent.press(await screen.findByRole('button', { name: 'Last month' }));
  press('Share CSV');

  const file = await sharedFile();
  expect(requests.at(-1).path).toMatch(/\/exports\/days\.csv\?from=2026-12-01&to=2026-12-31$/);
  expect(file.name).toBe('maple-street-days-2026-12-01-to-2026-12-31.csv');
  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9, 0x0d, 0x0a]);
});
