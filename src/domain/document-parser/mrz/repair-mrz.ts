import type { IsoDate } from '../../dates';
import type { DocumentFields } from '../../document';
import { parseItalianNumber } from '../document-number';
import {
  convertToDigits,
  convertToLetters,
  FILLER_LOOKALIKES,
  foldLookalikes,
  listVariants,
} from '../ocr-confusions';
import { decodeState, getDocumentType } from './decode-mrz';
import { DOCUMENT_NUMBER_LENGTH, fitSegment, type MrzSegments } from './mrz-segments';
import { verifyMrz } from './verify-mrz';

type CheckedField = 'documentNumber' | 'birthDate' | 'expiryDate';

/** Candidate values of one field, in groups of decreasing probability. */
type CandidateGroups = string[][];

/** One candidate in ten satisfies a check digit by chance, so the search must stay small. */
const MAX_SUBSTITUTIONS = 2;

const PADDING = new RegExp(`[<${FILLER_LOOKALIKES}]*$`);
const PADDING_FROM_FIRST_FILLER = new RegExp(`<[<${FILLER_LOOKALIKES}]*$`);

function swapLookalike(character: string): string {
  return /\d/.test(character) ? convertToLetters(character) : convertToDigits(character);
}

function listNumberCandidates(
  segments: MrzSegments,
  printedNumber: string | null,
): CandidateGroups {
  const number = fitSegment(segments.documentNumber, DOCUMENT_NUMBER_LENGTH);
  const printed = fitSegment(printedNumber ?? number, DOCUMENT_NUMBER_LENGTH);
  const italianNumber =
    decodeState(segments.issuingState) === 'ITA' &&
    parseItalianNumber(number, getDocumentType(segments));
  if (italianNumber) {
    return [[italianNumber], [printed]];
  }
  return [
    [number],
    [printed],
    listVariants(number, MAX_SUBSTITUTIONS, (character, index) =>
      foldLookalikes(character) === foldLookalikes(printed[index]) ? printed[index] : character,
    ),
    listVariants(number, MAX_SUBSTITUTIONS, character =>
      'O0I1'.includes(character) ? swapLookalike(character) : character,
    ),
    listVariants(number, 1, swapLookalike),
  ];
}

function listDateCandidates(mrzDate: string, printedDate: IsoDate | null): CandidateGroups {
  return [[mrzDate], printedDate ? [printedDate.replace(/-/g, '').slice(2)] : []];
}

/** Uses the first group with a valid candidate, provided that the group has only one. */
function repairField(
  segments: MrzSegments,
  field: CheckedField,
  candidateGroups: CandidateGroups,
): string {
  for (const candidates of candidateGroups) {
    const validCandidates = candidates.filter(
      candidate => !verifyMrz({ ...segments, [field]: candidate }).invalidFields.includes(field),
    );
    if (validCandidates.length > 0) {
      return validCandidates.length === 1 ? validCandidates[0] : segments[field];
    }
  }
  return segments[field];
}

/** Optional data is usually empty or numeric, but it may end in a letter that resembles `<`. */
function listOptionalDataCandidates({ optionalData }: MrzSegments): string[][] {
  const candidates = [PADDING, PADDING_FROM_FIRST_FILLER].flatMap(padding => {
    const data = optionalData.map(segment => segment.replace(padding, '')).join(' ');
    return [data, data.replace(/[OI]/g, convertToDigits), convertToDigits(data)];
  });
  return [...new Set(candidates)].map(data => data.split(' '));
}

/**
 * Undoes known OCR confusions and adopts printed values, but only when the result satisfies every
 * check digit. It never changes a check digit, so an altered document stays invalid.
 */
export function repairMrz(
  segments: MrzSegments,
  printed: Pick<DocumentFields, CheckedField>,
): MrzSegments {
  const numberCandidates = listNumberCandidates(segments, printed.documentNumber);
  const [birthDate, expiryDate] = (['birthDate', 'expiryDate'] as const).map(field =>
    repairField(segments, field, listDateCandidates(segments[field], printed[field])),
  );
  const optionalDataCandidates = listOptionalDataCandidates(segments);
  for (const optionalData of optionalDataCandidates) {
    const candidate = { ...segments, birthDate, expiryDate, optionalData };
    candidate.documentNumber = repairField(candidate, 'documentNumber', numberCandidates);
    if (verifyMrz(candidate).isValid) {
      return candidate;
    }
  }
  return { ...segments, optionalData: optionalDataCandidates[0] };
}
