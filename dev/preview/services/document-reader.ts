import { parseSide } from '../../../src/domain/document-parser/parse-side';
import type { DocumentReader } from '../../../src/services/document-reader/document-reader';
import { getPreviewState } from '../preview-state';
import { recognizeLines } from './tesseract';

export const documentReader: DocumentReader = {
  async readSide(photo) {
    if (getPreviewState().hasOcrFailure) {
      throw new Error('Text recognition failed: hasOcrFailure is true.');
    }
    return parseSide(await recognizeLines(photo.dataUri));
  },
};
