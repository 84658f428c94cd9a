import { foldName } from '../../text';
import { computeEditDistance } from '../edit-distance';
import { foldLookalikes } from '../ocr-confusions';
import { LABEL_PHRASES, type LabelKind } from './label-phrases';

/** A label and its translations, at the characters `start` to `end` of a row. */
export interface Label {
  kind: LabelKind;
  start: number;
  end: number;
}

interface Word {
  key: string;
  start: number;
  end: number;
}

const MAX_WORDS_PER_PHRASE = 5;
const CHARACTERS_PER_EDIT = 7;

/** Ignores spaces, case, accents and OCR confusions, `rn` for `m` among them. */
function buildKey(text: string): string {
  return foldLookalikes(foldName(text).toUpperCase().replace(/RN/g, 'M'));
}

const PHRASES = (Object.keys(LABEL_PHRASES) as LabelKind[]).flatMap(kind =>
  LABEL_PHRASES[kind].map(phrase => {
    const key = buildKey(phrase);
    // A short word must match exactly, or `parents` would match the surname Parenti.
    const isShortWord = /^\w{1,10}$/.test(phrase);
    const maxEditDistance = isShortWord ? 0 : Math.floor(key.length / CHARACTERS_PER_EDIT);
    return { kind, key, prefix: key.slice(0, 3), suffix: key.slice(-3), maxEditDistance };
  }),
);

const KIND_BY_KEY = new Map(PHRASES.map(({ key, kind }) => [key, kind]));

const MAX_KEY_LENGTH = Math.max(
  ...PHRASES.map(phrase => phrase.key.length + phrase.maxEditDistance),
);

/** For each length of a key, the phrases that it can match approximately. */
const FUZZY_PHRASES_BY_LENGTH = Array.from({ length: MAX_KEY_LENGTH + 1 }, (_, length) =>
  PHRASES.filter(
    ({ key, maxEditDistance }) =>
      maxEditDistance > 0 && Math.abs(key.length - length) <= maxEditDistance,
  ),
);

function matchPhrase(key: string): LabelKind | undefined {
  return (
    KIND_BY_KEY.get(key) ??
    FUZZY_PHRASES_BY_LENGTH.at(key.length)?.find(
      phrase =>
        (key.startsWith(phrase.prefix) || key.endsWith(phrase.suffix)) &&
        computeEditDistance(key, phrase.key) <= phrase.maxEditDistance,
    )?.kind
  );
}

/** Returns the longest phrase that starts at the first of `words`. */
function matchLongestPhrase(words: Word[]): Label | null {
  let label: Label | null = null;
  let key = '';
  for (const word of words) {
    key += word.key;
    const kind = matchPhrase(key);
    if (kind) {
      label = { kind, start: words[0].start, end: word.end };
    }
  }
  return label;
}

/** Finds the labels in the text of one row, from left to right. */
export function findLabels(text: string): Label[] {
  const words = [...text.matchAll(/[\p{L}\d]+/gu)].map(match => ({
    key: buildKey(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
  const labels: Label[] = [];
  words.forEach((word, index) => {
    const previousLabel = labels.at(-1);
    if (previousLabel && word.start < previousLabel.end) {
      return;
    }
    const label = matchLongestPhrase(words.slice(index, index + MAX_WORDS_PER_PHRASE));
    if (label && label.kind === previousLabel?.kind) {
      previousLabel.end = label.end;
    } else if (label) {
      labels.push(label);
    }
  });
  return labels;
}
