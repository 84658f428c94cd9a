import type { IsoDate } from '../../dates';
import type { DocumentFields } from '../../document';
import {
  convertToDigits,
  convertToLetters,
  FILLER_LOOKALIKES,
  foldLookalikes,
} from '../ocr-confusions';
import { findUniqueCandidate, listVariants, type CandidateGroups } from '../repair-candidates';
import { getItalianNumber } from './decode-mrz';
import { fitNumber, type MrzSegments } from './mrz-segments';
import { verifyMrz } from './verify-mrz';

type DateField = 'birthDate' | 'expiryDate';

const PADDING = new RegExp(`[<${FILLER_LOOKALIKES}]*$`);

/** A segment of lookalikes alone is all padding. */
const PADDING_FROM_FIRST_FILLER = new RegExp(`(?:^|<)[<${FILLER_LOOKALIKES}]*$`);

function swapLookalike(character: string): string {
  return /\d/.test(character) ? convertToLetters(character) : convertToDigits(character);
}

function listNumberCandidates(
  segments: MrzSegments,
  printedNumber: string | null,
): CandidateGroups {
  const number = fitNumber(segments.documentNumber);
  const printed = fitNumber(printedNumber ?? number);
  const italianNumber = getItalianNumber(segments);
  if (italianNumber) {
    return [[italianNumber], [printed]];
  }
  return [
    [number],
    [printed],
    listVariants(number, (character, index) =>
      foldLookalikes(character) === foldLookalikes(printed[index]) ? printed[index] : character,
    ),
    [number.replace(PADDING, '')],
    listVariants(number, character =>
      'O0I1'.includes(character) ? swapLookalike(character) : character,
    ),
    listVariants(number, swapLookalike, 1),
  ];
}

/** Returns the printed date as `YYMMDD` when the MRZ's own fails its check digit. */
function chooseDate(segments: MrzSegments, field: DateField, printedDate: IsoDate | null): string {
  const printed = printedDate?.replace(/-/g, '').slice(2) ?? segments[field];
  const isMisread =
    printed !== segments[field] && verifyMrz(segments).invalidFields.includes(field);
  return isMisread ? printed : segments[field];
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
  printed: Pick<DocumentFields, 'documentNumber' | DateField>,
): MrzSegments {
  const numberCandidates = listNumberCandidates(segments, printed.documentNumber);
  const birthDate = chooseDate(segments, 'birthDate', printed.birthDate);
  const expiryDate = chooseDate(segments, 'expiryDate', printed.expiryDate);
  const optionalDataCandidates = listOptionalDataCandidates(segments);
  for (const optionalData of optionalDataCandidates) {
    const candidate = { ...segments, birthDate, expiryDate, optionalData };
    const documentNumber = findUniqueCandidate(
      numberCandidates,
      number => verifyMrz({ ...candidate, documentNumber: number }).isValid,
    );
    if (documentNumber !== null) {
      return { ...candidate, documentNumber };
    }
  }
  return { ...segments, optionalData: optionalDataCandidates[0] };
}
