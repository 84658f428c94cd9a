import { readFileSync } from 'node:fs';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of every match of `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
