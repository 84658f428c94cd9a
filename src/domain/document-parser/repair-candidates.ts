/** Candidate values of one field, in groups of decreasing probability. */
export type CandidateGroups = string[][];

/** One candidate in ten satisfies a check digit by chance, so the search must stay small. */
const MAX_SUBSTITUTIONS = 2;

/** Lists `text` and every text that replaces at most `maxSubstitutions` of its characters. */
export function listVariants(
  text: string,
  getSubstitute: (character: string, index: number) => string,
  maxSubstitutions = MAX_SUBSTITUTIONS,
): string[] {
  let variants = [{ text, substitutionCount: 0 }];
  text.split('').forEach((character, index) => {
    const substitute = getSubstitute(character, index);
    if (substitute !== character) {
      const newVariants = variants
        .filter(variant => variant.substitutionCount < maxSubstitutions)
        .map(variant => ({
          text: variant.text.slice(0, index) + substitute + variant.text.slice(index + 1),
          substitutionCount: variant.substitutionCount + 1,
        }));
      variants = [...variants, ...newVariants];
    }
  });
  return variants.map(variant => variant.text);
}

/** Searches the first group that has a valid candidate. Returns null when it has several. */
export function findUniqueCandidate(
  candidateGroups: CandidateGroups,
  isValid: (candidate: string) => boolean,
): string | null {
  for (const candidates of candidateGroups) {
    const validCandidates = candidates.filter(isValid);
    if (validCandidates.length > 0) {
      return validCandidates.length === 1 ? validCandidates[0] : null;
    }
  }
  return null;
}
