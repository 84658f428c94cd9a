import type { CaptureTarget, DocumentType } from '../document';
import { getDocumentType } from './mrz/decode-mrz';
import type { SideReading } from './parse-side';

const MIN_LEGIBLE_FIELD_COUNT = 3;

/** Counts the printed values that only a card's front or a passport's data page brings together. */
export function countHolderFields({ printedFields }: SideReading): number {
  const { surname, givenNames, birthDate, sex, nationality, issueDate, expiryDate } = printedFields;
  return [surname, givenNames, birthDate, sex, nationality, issueDate, expiryDate].filter(Boolean)
    .length;
}

/** Returns null when nothing on `side` tells a card from a passport. */
export function detectDocumentType({ mrz, labelKinds }: SideReading): DocumentType | null {
  if (mrz) {
    return getDocumentType(mrz);
  }
  if (labelKinds.includes('cardTitle') || labelKinds.includes('taxCode')) {
    return 'id_card';
  }
  return labelKinds.includes('passportTitle') ? 'passport' : null;
}

/** Returns null when too little was read. `chosenType` decides what the photo leaves open. */
export function classifySide(side: SideReading, chosenType: DocumentType): CaptureTarget | null {
  const { mrz, printedFields, labelKinds } = side;
  const isLegible = labelKinds.length > 0 && countHolderFields(side) >= MIN_LEGIBLE_FIELD_COUNT;
  if ((detectDocumentType(side) ?? chosenType) === 'passport') {
    return mrz || isLegible ? 'passport_page' : null;
  }
  if (mrz?.format === 'TD1') {
    return isLegible && printedFields.surname ? 'card_front' : 'card_back';
  }
  if (mrz || isLegible) {
    return 'card_front';
  }
  return printedFields.taxCode ? 'card_back' : null;
}
