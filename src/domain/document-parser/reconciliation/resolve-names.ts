import { listTaxCodeMismatches } from '../../tax-code';
import { foldName } from '../../text';
import { computeEditDistance } from '../edit-distance';
import type { MrzSegments } from '../mrz/mrz-segments';
import { listNameSplits, type NameSplit } from '../mrz/split-names';
import { FILLER_LOOKALIKES } from '../ocr-confusions';
import { mergeSpelling } from './merge-spelling';
import type { Resolution } from './resolution';

type NameField = 'surname' | 'givenNames';

interface NameSources {
  printed: Record<NameField, string | null>;
  mrz: MrzSegments;
  /** Null unless the code is valid. */
  taxCode: string | null;
}

const NAME_FIELDS: NameField[] = ['surname', 'givenNames'];

/** Names further apart than this are different names, not two readings of one. */
const MAX_MISREAD_DISTANCE = 2;

/** In units of one edit between the MRZ and the print. */
const SPLIT_COSTS = {
  taxCodeMismatch: 1.5,
  printRepair: 0.3,
  separatorLength: 0.3,
  letterTakenForFiller: 0.1,
};

/** The word K, or a whole name of one letter that resembles a filler. */
const FILLER_WORD = new RegExp(`\\bK\\b|^[${FILLER_LOOKALIKES}]$`);

function contradictsTaxCode(field: NameField, name: string, taxCode: string | null): boolean {
  return taxCode !== null && listTaxCodeMismatches(taxCode, { [field]: name }).length > 0;
}

function isTruncated(field: NameField, split: NameSplit): boolean {
  return split.isTruncated && (field === 'givenNames' || split.givenNames === '');
}

function computePrintCost(field: NameField, split: NameSplit, printedName: string): number {
  const mergedName = mergeSpelling(printedName, split[field], isTruncated(field, split));
  if (mergedName !== null) {
    return SPLIT_COSTS.printRepair * computeEditDistance(printedName, mergedName);
  }
  const distance = computeEditDistance(foldName(printedName), foldName(split[field]));
  return Math.min(distance, MAX_MISREAD_DISTANCE + 1);
}

function computeSplitCost(split: NameSplit, { printed, mrz, taxCode }: NameSources): number {
  let cost = split.separator.length === 2 ? 0 : SPLIT_COSTS.separatorLength;
  for (const letter of (split.separator + split.trimmedText).replace(/</g, '')) {
    // Few names end in K, so a K is more likely a filler once the zone shows that fault.
    const isLikelyFiller = letter === 'K' && mrz.misreadFillers.includes('K');
    cost += (isLikelyFiller ? -1 : 1) * SPLIT_COSTS.letterTakenForFiller;
  }
  for (const field of NAME_FIELDS) {
    const printedName = printed[field];
    if (printedName) {
      cost += computePrintCost(field, split, printedName);
    }
    if (contradictsTaxCode(field, split[field], taxCode)) {
      cost += SPLIT_COSTS.taxCodeMismatch;
    }
  }
  return cost;
}

/** With no print to confirm it, a letter that resembles a filler may be one. */
function isAmbiguous(field: NameField, split: NameSplit, { misreadFillers }: MrzSegments): boolean {
  const wasRepaired =
    split.separator !== '<<' || (field === 'givenNames' && split.trimmedText !== '');
  const hasLookalike = [...split[field].slice(1)].some(letter =>
    FILLER_LOOKALIKES.includes(letter),
  );
  const mayHaveLostSeparator = split.givenNames === '' && split[field].includes('<');
  return (
    wasRepaired ||
    mayHaveLostSeparator ||
    FILLER_WORD.test(split[field]) ||
    isTruncated(field, split) ||
    (hasLookalike && misreadFillers !== '')
  );
}

/** DANIEL against DANIELE<< is a misread filler or a cut print. Other misread fillers decide. */
function mayHaveLostLastLetter(split: NameSplit, { misreadFillers }: MrzSegments): boolean {
  const letter = split.trimmedText.match(/^[A-Z]/)?.[0];
  if (!letter) {
    return false;
  }
  const otherFaults = misreadFillers + split.separator.replace(/</g, '');
  // Many names end in E or S, so those need the same fault elsewhere in the zone.
  return 'ES'.includes(letter) ? !otherFaults.includes(letter) : otherFaults === '';
}

/** Returns true when a letter that `split` takes for a filler may belong to the name in `field`. */
function mayHaveLostLetter(field: NameField, split: NameSplit, mrz: MrzSegments): boolean {
  const isNextToK = split.separator === (field === 'surname' ? 'K<<' : '<<K');
  return (
    (isNextToK && !mrz.misreadFillers.includes('K')) ||
    (field === 'givenNames' && mayHaveLostLastLetter(split, mrz))
  );
}

/** The tax code settles a difference of one letter when it agrees with exactly one source. */
function resolveDisagreement(
  field: NameField,
  printedName: string,
  mrzName: string,
  { mrz, taxCode }: NameSources,
): Resolution<string> {
  const distance = computeEditDistance(foldName(printedName), foldName(mrzName));
  if (distance > MAX_MISREAD_DISTANCE || mrzName === '') {
    return { value: mrzName || printedName, isUncertain: true };
  }
  const isPrintContradicted = contradictsTaxCode(field, printedName, taxCode);
  if (isPrintContradicted !== contradictsTaxCode(field, mrzName, taxCode)) {
    return { value: isPrintContradicted ? mrzName : printedName, isUncertain: distance !== 1 };
  }
  const hasExtraLetters = mrz.misreadFillers !== '' && mrzName.length > printedName.length;
  return { value: distance === 0 || hasExtraLetters ? printedName : mrzName, isUncertain: true };
}

function resolveName(field: NameField, split: NameSplit, sources: NameSources): Resolution<string> {
  const { printed, mrz, taxCode } = sources;
  const printedName = printed[field];
  const mrzName = split[field].replace(/</g, ' ').trim();
  if (!printedName) {
    return { value: mrzName, isUncertain: isAmbiguous(field, split, mrz) };
  }
  const mergedName = mergeSpelling(printedName, split[field], isTruncated(field, split));
  if (mergedName === null && isTruncated(field, split) && printedName.length > mrzName.length) {
    return { value: printedName, isUncertain: true };
  }
  // A long surname can leave the MRZ no room for the given names.
  const hasOneSource = mrzName === '' && taxCode === null;
  const { value, isUncertain } =
    mergedName === null
      ? resolveDisagreement(field, printedName, mrzName, sources)
      : { value: mergedName, isUncertain: hasOneSource };
  return { value, isUncertain: isUncertain || mayHaveLostLetter(field, split, mrz) };
}

/** Chooses the interpretation of the MRZ names that fits the print and the tax code best. */
export function resolveNames(sources: NameSources): Record<NameField, Resolution<string>> {
  const { printed, mrz } = sources;
  if (mrz.names === '') {
    return {
      surname: { value: printed.surname, isUncertain: true },
      givenNames: { value: printed.givenNames, isUncertain: true },
    };
  }
  const [{ split }] = listNameSplits(mrz)
    .map(candidate => ({ split: candidate, cost: computeSplitCost(candidate, sources) }))
    .sort((first, second) => first.cost - second.cost);
  const surname = resolveName('surname', split, sources);
  const givenNames = resolveName('givenNames', split, sources);
  // Some issuers put a single name in the given names; the register needs it as the surname.
  return surname.value === ''
    ? { surname: givenNames, givenNames: surname }
    : { surname, givenNames };
}
