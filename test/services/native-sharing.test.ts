import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeSharing } from '../../src/services/sharing/native-sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
});

it('shares text without failing on cancel', async () => {
  await nativeSharing.shareText('Ciao');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Ciao', failOnCancel: false });
});

it('writes the CSV as UTF-8 to the cache directory', async () => {
  await nativeSharing.shareCsvFile('iscritti.csv', '\uFEFFNiccolò');

  expect(writeFile).toHaveBeenCalledWith('/cache/exports/iscritti.csv', '\uFEFFNiccolò', 'utf8');
});

it('shares the CSV by its percent-encoded file URL', async () => {
  await nativeSharing.shareCsvFile('iscritti #1.csv', '');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/iscritti%20%231.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('keeps the CSV for the receiving app', async () => {
  await nativeSharing.shareCsvFile('iscritti.csv', '');

  expect(unlink).not.toHaveBeenCalled();
});

it('removes the export directory', async () => {
  exists.mockResolvedValue(true);

  await nativeSharing.removeSharedFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});

it('removes nothing before the first export', async () => {
  exists.mockResolvedValue(false);

  await nativeSharing.removeSharedFiles();

  expect(unlink).not.toHaveBeenCalled();
});
