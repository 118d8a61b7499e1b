import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform, RefreshControl } from 'react-native';
import VoucherBatch from '@/screens/member/VoucherBatch';
import { renderScreen } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import VoucherDetail from '.';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const voucherWith = (code, status = 'issued') => ({
  id: code,
  code,
  status,
  amountCents: 5000,
  issuedDate: '2027-03-04',
  clientRequestId: 'batch',
});

/** `read` gives the batch as it is at each request. */
const open = async (Screen, read) => {
  const { url } = await startScriptedServer(({ path }) => [
    200,
    path.includes('/batch/') ? { items: read() } : read()[0],
  ]);
  await signIn({ role: 'manager', serverUrl: url });
  renderScreen(Screen, { voucherId: read()[0].id, batchId: 'batch' });
  await screen.findByRole('button', { name: 'Share' });
};

const share = async () => {
  Sharing.shareAsync.mockClear();
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.write(html);
    return { uri: printed.uri };
  });
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  const file = new File(Sharing.shareAsync.mock.lastCall[0]);
  return { name: file.name, text: await file.text() };
};

test('Share hands over the voucher’s ticket, and says so when it cannot', async () => {
  await open(VoucherDetail, () => [voucherWith('7K3M9QXD2HWA')]);
  const { name, text } = await share();
  expect(name).toBe('voucher.pdf');
  expect(Print.printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 164, height: 298 });
  for (const part of ['Maple Street', '$50.00', '7K3M 9QXD 2HWA', '<svg']) expect(text).toContain(part);

  Print.printToFileAsync.mockRejectedValue(new Error('No space left'));
  fireEvent.press(await screen.findByRole('button', { name: 'Share', busy: false }));
  expect(await screen.findByText('Could not share')).toBeOnTheScreen();
});

test('a shared batch holds only the vouchers that can still be paid', async () => {
  const batch = [
    voucherWith('AAAAAAAAAAAA'),
    voucherWith('BBBBBBBBBBBB', 'void'),
    voucherWith('CCCCCCCCCCCC'),
  ];
  await open(VoucherBatch, () => batch);
  const { name, text } = await share();
  expect(name).toBe('vouchers.pdf');
  expect(text.match(/([A-C])\1{3} \1{4} \1{4}/g)).toEqual(['AAAA AAAA AAAA', 'CCCC CCCC CCCC']);
});

test('iOS, which prints two-sided, gets a blank page behind every page of vouchers', async () => {
  const batch = Array.from({ length: 20 }, (_, index) => voucherWith(String(index).padStart(12, 'A')));
  await open(VoucherBatch, () => batch);
  fireEvent.press(screen.getByRole('button', { name: 'Print 20' }));
  await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
  const fronts = Print.printAsync.mock.lastCall[0].html.split('class="back"');
  expect(fronts.map((front) => front.match(/<article>/g).length)).toEqual(
    Platform.select({ ios: [9, 9, 2], android: [20] }),
  );
});

test.each([
  ['a screen', VoucherDetail],
  ['a list', VoucherBatch],
])('pulling %s down reads it again, and spins only until the answer', async (_kind, Screen) => {
  let status = 'issued';
  await open(Screen, () => [voucherWith('7K3M9QXD2HWA', status)]);
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  expect(control().refreshing).toBe(false);

  status = 'void';
  act(() => void control().onRefresh());
  expect(control().refreshing).toBe(true);
  expect(await screen.findByText('Void')).toBeOnTheScreen();
  await waitFor(() => expect(control().refreshing).toBe(false));
});
