import type { DocumentFields } from '../../../src/domain/document';
import { parseSide, type SideReading } from '../../../src/domain/document-parser/parse-side';
import { buildCardBackLines, buildCardFrontLines, buildPassportLines } from './ocr-lines';

export { DEFAULT_FIELDS } from './fields';

export const BLANK_SIDE: SideReading = parseSide([]);

/** The tax code does not follow `overrides`: pass `buildTaxCode(holder)` for another holder. */
export function buildCardSides(overrides?: Partial<DocumentFields>): [SideReading, SideReading] {
  return [parseSide(buildCardFrontLines(overrides)), parseSide(buildCardBackLines(overrides))];
}

export function buildPassportSide(overrides?: Partial<DocumentFields>): SideReading {
  return parseSide(buildPassportLines(overrides));
}
