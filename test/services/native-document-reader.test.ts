import MlkitOcr from 'react-native-mlkit-ocr';
import { parseSide } from '../../src/domain/document-parser/parse-side';
import { nativeDocumentReader } from '../../src/services/document-reader/native-document-reader';

jest.mock('react-native-mlkit-ocr');
jest.mock('../../src/domain/document-parser/parse-side');

const PHOTO = { dataUri: 'data:image/jpeg;base64,/9j/' };
const BOUNDING = { left: 10, top: 20, width: 300, height: 40 };

it('recognises the data URI of the photo', async () => {
  MlkitOcr.detectFromUri.mockResolvedValue([]);

  await nativeDocumentReader.readSide(PHOTO);

  expect(MlkitOcr.detectFromUri).toHaveBeenLastCalledWith(PHOTO.dataUri);
});

it('parses the lines of every block with their boxes', async () => {
  MlkitOcr.detectFromUri.mockResolvedValue([
    { lines: [{ text: 'COGNOME', bounding: BOUNDING }] },
    { lines: [{ text: 'ROSSI', bounding: { ...BOUNDING, top: 70 } }] },
  ]);

  await nativeDocumentReader.readSide(PHOTO);

  expect(parseSide).toHaveBeenLastCalledWith([
    { text: 'COGNOME', box: { x: 10, y: 20, width: 300, height: 40 } },
    { text: 'ROSSI', box: { x: 10, y: 70, width: 300, height: 40 } },
  ]);
});

it('drops a line that Android reports without a box', async () => {
  const bounding = { left: null, top: null, width: null, height: null };
  MlkitOcr.detectFromUri.mockResolvedValue([{ lines: [{ text: 'ROSSI', bounding }] }]);

  await nativeDocumentReader.readSide(PHOTO);

  expect(parseSide).toHaveBeenLastCalledWith([]);
});

it('rejects when iOS resolves with an error', async () => {
  MlkitOcr.detectFromUri.mockResolvedValue({ error: 'On-Device text detection failed' });

  await expect(nativeDocumentReader.readSide(PHOTO)).rejects.toThrow('text detection failed');
});
