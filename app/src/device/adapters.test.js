import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { html } from './html';
import { randomUUID as randomWebUUID } from './ids.web';
import { papers } from './papers';
import { printHtml, sharePdf } from './printing';
import { shareFile, shareText } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const sharedFile = () => new File(Sharing.shareAsync.mock.lastCall[0]);

test("html keeps users' text as text, also in attributes and nested templates", () => {
  const name = `<img src=x> "O'Neil" & Co`;
  const rows = [0, name].map((value) => html`<li title="${value}">${value}</li>`);
  const escaped = '&lt;img src=x&gt; &quot;O&#39;Neil&quot; &amp; Co';
  expect(String(html`${rows}${null}${undefined}${false}`)).toBe(
    `<li title="0">0</li><li title="${escaped}">${escaped}</li>`,
  );
});

test('printing hands over the document with its paper; closing the dialog is no failure, a broken printer is', async () => {
  await printHtml(html`<p>$40.00</p>`, papers.roll);
  expect(Print.printAsync).toHaveBeenCalledWith({
    html: '<p>$40.00</p>',
    width: 227,
    height: 567,
    margins: { top: 11, right: 11, bottom: 11, left: 11 },
    textZoom: 100,
  });

  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml(html`<p></p>`)).resolves.toBeUndefined();
  Print.printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printHtml(html`<p></p>`)).rejects.toThrow('No printer');
});

test('a PDF is shared under its own name, also a second time', async () => {
  Print.printToFileAsync.mockImplementation(async ({ html: content }) => {
    const printed = new File(Paths.cache, 'random-name.pdf');
    printed.write(content);
    return { uri: printed.uri };
  });
  await sharePdf('first', 'receipt-9F3A.pdf');
  await sharePdf('second', 'receipt-9F3A.pdf');
  expect(Print.printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 791, textZoom: 100 });
  expect(sharedFile().name).toBe('receipt-9F3A.pdf');
  expect(await sharedFile().text()).toBe('second');
});

test('a shared file replaces the last one of its name', async () => {
  await shareFile({ fileName: 'days.csv', content: 'a much longer export', mimeType: 'text/csv' });
  await shareFile({ fileName: 'days.csv', content: 'date', mimeType: 'text/csv' });
  expect(await sharedFile().text()).toBe('date');
  expect(Sharing.shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

test('text goes to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await shareText('Your code is ABCD')).toBe('shared');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Your code is ABCD' });
});

test("the browser's ids are distinct version 4 UUIDs", () => {
  const ids = new Set(Array.from({ length: 200 }, randomWebUUID));
  expect(ids.size).toBe(200);
  for (const id of ids)
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
