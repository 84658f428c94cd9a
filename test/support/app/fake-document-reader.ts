import type { SideReading } from '../../../src/domain/document-parser/parse-side';
import type { DocumentReader } from '../../../src/services/document-reader/document-reader';
import { buildCardSides } from '../documents/side-readings';

/** Returns `sides` in order, whatever the photo shows. The default is a valid ID card. */
export class FakeDocumentReader implements DocumentReader {
  sides: SideReading[] = buildCardSides();

  async readSide() {
    const [side, ...remainingSides] = this.sides;
    if (!side) {
      throw new Error('FakeDocumentReader.sides is empty.');
    }
    this.sides = remainingSides;
    return side;
  }
}
