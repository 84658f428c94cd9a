import MlkitOcr, { type MLKTextLine, type MlkitOcrResult } from 'react-native-mlkit-ocr';
import type { OcrLine } from '../../domain/document-parser/ocr-line';
import { parseSide } from '../../domain/document-parser/parse-side';
import type { DocumentReader } from './document-reader';

/** The library's types omit that iOS resolves with `{ error }` when recognition fails. */
type RecognitionResult = MlkitOcrResult | { error: string };

/** Android sets every coordinate to null when ML Kit gives a line no box. */
function hasBox({ bounding }: MLKTextLine): boolean {
  return bounding.left !== null;
}

function convertLine({ text, bounding: { left, top, width, height } }: MLKTextLine): OcrLine {
  return { text, box: { x: left, y: top, width, height } };
}

export const nativeDocumentReader: DocumentReader = {
  async readSide(photo) {
    const result = (await MlkitOcr.detectFromUri(photo.dataUri)) as RecognitionResult;
    if ('error' in result) {
      throw new Error(result.error);
    }
    return parseSide(result.flatMap(block => block.lines.filter(hasBox).map(convertLine)));
  },
};
