import { appendFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

const mockFiles: Record<string, string> = {};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  writeFile: async (path: string, text: string) => (mockFiles[path] = text),
  appendFile: jest.fn(async (path: string, text: string) => (mockFiles[path] += text)),
}));

const sheet = jest.fn();
NativeModules.RNShare = { open: sheet, isBase64File: async () => false, getConstants: () => ({}) };
const { shareFile } = jest.requireActual('../../../src/native/shareFile');

const REPORT = {
  name: 'Café #2.csv',
  mimeType: 'text/csv',
  async write(append: (text: string) => Promise<void>) {
    await append('\ufeffSite\r\n');
    await append('Café\r\n');
  },
};

beforeEach(() => sheet.mockReset());

test('a report replaces the last one in the cache, as UTF-8, and is offered by its address', async () => {
  sheet.mockResolvedValue({ success: true });
  await shareFile(REPORT);
  await shareFile(REPORT);

  expect(mockFiles).toEqual({ '/app data/cache/Café #2.csv': '\ufeffSite\r\nCafé\r\n' });
  expect(jest.mocked(appendFile).mock.lastCall?.[2]).toBe('utf8');
  const [{ url, urls = [url], type }] = sheet.mock.lastCall;
  expect(urls).toEqual(['file:///app%20data/cache/Caf%C3%A9%20%232.csv']);
  expect(type).toBe('text/csv');
});

test('closing the share sheet is no error', async () => {
  sheet.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(shareFile(REPORT)).resolves.toBeUndefined();
});

test('a share sheet that fails is an error', async () => {
  sheet.mockRejectedValue(new Error('not_available'));
  await expect(shareFile(REPORT)).rejects.toThrow('not_available');
});

test('a file that could not be written is not offered', async () => {
  jest.mocked(appendFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(shareFile(REPORT)).rejects.toThrow('ENOSPC');
  expect(sheet).not.toHaveBeenCalled();
});
