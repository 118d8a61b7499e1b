import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const choose = (content) => {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write(content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'list.csv' }] });
  return copy;
};

test('a chosen file gives its bytes, and its copy does not stay on the phone', async () => {
  const copy = choose('Name');
  const { name, bytes } = await pickFile(4);
  expect([name, String.fromCharCode(...new Uint8Array(bytes)), copy.exists]).toEqual([
    'list.csv',
    'Name',
    false,
  ]);
});

test('a file above the limit is not read, and closing the picker gives nothing', async () => {
  const copy = choose('Names');
  expect([await pickFile(4), copy.exists]).toEqual([{ name: 'list.csv', bytes: null }, false]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile(4)).toBeNull();
});
