import { foldName } from '../../text';
import { FILLER_LOOKALIKES } from '../ocr-confusions';

/** The MRZ characters that may stand for a printed character, and the spelling that they imply. */
type Correspondence = [mrzText: string, spelling: string];

/** ICAO 9303 allows these besides the letter without its mark. */
const EXPANSIONS: Record<string, string[] | undefined> = {
  Ä: ['AE'],
  Å: ['AA'],
  Ñ: ['NXX'],
  Ö: ['OE'],
  Ø: ['OE'],
  Ü: ['UE', 'UXX'],
};

const LOST_UMLAUTS: Record<string, Correspondence[] | undefined> = {
  A: [['AE', 'Ä']],
  O: [['OE', 'Ö']],
  U: [['UE', 'Ü']],
};

function listCorrespondences(character: string, isWordEnd: boolean): Correspondence[] {
  const keepSpelling = (mrzText: string): Correspondence => [mrzText, character];
  if (' -'.includes(character)) {
    return ['<', ...FILLER_LOOKALIKES].map(keepSpelling);
  }
  if ("'.".includes(character)) {
    return ['', '<'].map(keepSpelling);
  }
  const letter = foldName(character).toUpperCase();
  const correspondences = [letter, ...(EXPANSIONS[character] ?? [])].map(keepSpelling);
  if (character === 'K') {
    correspondences.push(keepSpelling('<'));
  }
  if (!isWordEnd) {
    // OCR drops spaces and marks from small print; the MRZ restores them.
    correspondences.push([`<${letter}`, ` ${character}`], ...(LOST_UMLAUTS[character] ?? []));
  }
  return correspondences;
}

/**
 * Returns the name that the upper-case `printedName` and `mrzName` both spell, or null when they
 * differ. With `isTruncated`, `printedName` may continue beyond the end of `mrzName`.
 */
export function mergeSpelling(
  printedName: string,
  mrzName: string,
  isTruncated: boolean,
): string | null {
  if (mrzName === '' && (isTruncated || printedName === '')) {
    return printedName;
  }
  if (printedName === '') {
    return null;
  }
  const printedRest = printedName.slice(1);
  const isWordEnd = /^(?:$|[ '-])/.test(printedRest);
  for (const [mrzText, spelling] of listCorrespondences(printedName[0], isWordEnd)) {
    const mergedRest = mrzName.startsWith(mrzText)
      ? mergeSpelling(printedRest, mrzName.slice(mrzText.length), isTruncated)
      : null;
    if (mergedRest !== null) {
      return spelling + mergedRest;
    }
  }
  return null;
}
