import { useState } from 'react';
import { listCheckFields } from '../../../domain/checks';
import type { Check } from '../../../domain/document';

function listFlagKeys(flag: Check): string[] {
  return [flag.result, ...listCheckFields(flag)].map(part => `${flag.code}:${part}`);
}

/** The state of "I have reviewed the flags". It covers only the flags shown when it was ticked. */
export function useFlagReview(flags: Check[]): [boolean, (isChecked: boolean) => void] {
  const [reviewedKeys, setReviewedKeys] = useState<string[]>([]);
  const flagKeys = flags.flatMap(listFlagKeys);

  return [
    flagKeys.every(key => reviewedKeys.includes(key)),
    isChecked => setReviewedKeys(isChecked ? flagKeys : []),
  ];
}
