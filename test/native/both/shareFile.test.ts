import { writeFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  writeFile: jest.fn(),
}));

const sheet = jest.fn();
NativeModules.RNShare = { open: sheet, isBase64File: async () => false, getConstants: () => ({}) };
const { shareFile } = jest.requireActual('../../../src/native/shareFile');

const REPORT = { name: 'Café #2.csv', mimeType: 'text/csv', text: '\ufeffSite\r\nCafé\r\n' };

beforeEach(() => sheet.mockReset());

test('a report is written to the cache as UTF-8 and offered by its address', async () => {
  sheet.mockResolvedValue({ success: true });
  await shareFile(REPORT);

  expect(writeFile).toHaveBeenCalledWith('/app data/cache/Café #2.csv', REPORT.text, 'utf8');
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
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(shareFile(REPORT)).rejects.toThrow('ENOSPC');
  expect(sheet).not.toHaveBeenCalled();
});
