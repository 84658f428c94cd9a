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

type CheckedField = 'documentNumber' | 'birthDate' | 'expiryDate';

const PADDING = new RegExp(`[<${FILLER_LOOKALIKES}]*$`);
const PADDING_FROM_FIRST_FILLER = new RegExp(`<[<${FILLER_LOOKALIKES}]*$`);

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

function listDateCandidates(mrzDate: string, printedDate: IsoDate | null): CandidateGroups {
  return [[mrzDate], printedDate ? [printedDate.replace(/-/g, '').slice(2)] : []];
}

function repairField(
  segments: MrzSegments,
  field: CheckedField,
  candidateGroups: CandidateGroups,
): string {
  const isValid = (candidate: string): boolean =>
    !verifyMrz({ ...segments, [field]: candidate }).invalidFields.includes(field);
  return findUniqueCandidate(candidateGroups, isValid) ?? segments[field];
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
