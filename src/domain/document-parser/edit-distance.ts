/** Returns the Levenshtein distance between `source` and `target`. */
export function computeEditDistance(source: string, target: string): number {
  if (source === target) {
    return 0;
  }
  let previousRow = Array.from({ length: target.length + 1 }, (_, index) => index);
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    const row = [sourceIndex + 1];
    for (let targetIndex = 0; targetIndex < target.length; targetIndex++) {
      const substitutionCost = source[sourceIndex] === target[targetIndex] ? 0 : 1;
      row.push(
        Math.min(
          previousRow[targetIndex] + substitutionCost,
          previousRow[targetIndex + 1] + 1,
          row[targetIndex] + 1,
        ),
      );
    }
    previousRow = row;
  }
  return previousRow[target.length];
}
