import { FILLER_LOOKALIKES } from '../ocr-confusions';
import { NAME_FIELD_LENGTHS, type MrzSegments } from './mrz-segments';

/** One interpretation of the MRZ name field. Words are separated by `<`. */
export interface NameSplit {
  surname: string;
  /** The characters that were taken for the `<<` after the surname. */
  separator: string;
  givenNames: string;
  /** The characters after the given names that were taken for fillers. */
  trimmedText: string;
  /** True when no padding follows the names, so that the issuer or OCR may have cut them. */
  isTruncated: boolean;
}

const FILLER = `[<${FILLER_LOOKALIKES}]`;
const PADDING = new RegExp(`<<<${FILLER}*$|<+$`);
const ONLY_FILLERS = new RegExp(`^${FILLER}*$`);
const TRAILING_LOOKALIKE = new RegExp(`<?[${FILLER_LOOKALIKES}]$`);

/**
 * A separator with misread fillers, with a doubled one, and with a dropped one. A letter other than
 * K next to a whole separator belongs to a name: the E of `LEONE<<`.
 */
const FAULTY_SEPARATORS = [`${FILLER}{2}`, `[<K]${FILLER}[<K]`, '<'].map(
  separator => new RegExp(`(?<=[A-Z])(?=(${separator})[A-Z])`, 'g'),
);

/** Returns `split`, followed by one more split for each final letter that resembles a filler. */
function listTrimmedSplits(split: NameSplit): NameSplit[] {
  const givenNames = split.givenNames.replace(TRAILING_LOOKALIKE, '');
  if (givenNames === split.givenNames) {
    return [split];
  }
  const trimmedText = split.givenNames.slice(givenNames.length) + split.trimmedText;
  return [split, ...listTrimmedSplits({ ...split, givenNames, trimmedText, isTruncated: false })];
}

/** Lists the interpretations of the name field, the literal one first. No check digit covers it. */
export function listNameSplits({ names, format }: MrzSegments): NameSplit[] {
  const text = names.replace(PADDING, '');
  const fieldLength = Math.min(names.length, NAME_FIELD_LENGTHS[format]);
  const splitAt = (index: number, separator: string): NameSplit => {
    const [givenNames] = text.slice(index + separator.length).split('<<');
    const paddingLength = fieldLength - (index + separator.length + givenNames.length);
    return {
      surname: text.slice(0, index),
      separator,
      givenNames,
      trimmedText: '',
      isTruncated: paddingLength < 2,
    };
  };
  const coversAllNames = ({ surname, separator, givenNames }: NameSplit): boolean =>
    !surname.includes('<<') &&
    ONLY_FILLERS.test(text.slice((surname + separator + givenNames).length));

  const literalSplit = splitAt(`${text}<<`.indexOf('<<'), '<<');
  const repairedSplits = FAULTY_SEPARATORS.flatMap(pattern => [...text.matchAll(pattern)])
    .filter(match => match[1] !== '<<')
    .map(match => splitAt(match.index, match[1]))
    .filter(coversAllNames);
  return [literalSplit, ...repairedSplits].flatMap(listTrimmedSplits);
}
