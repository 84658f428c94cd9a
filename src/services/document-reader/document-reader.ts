import type { SideReading } from '../../domain/document-parser/parse-side';
import type { Photo } from '../camera/camera';

export interface DocumentReader {
  /** Recognises the text of `photo` on the device. Rejects when the OCR engine fails. */
  readSide(photo: Photo): Promise<SideReading>;
}
