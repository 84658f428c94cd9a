/** The value chosen for one field. It is uncertain when its sources disagree. */
export interface Resolution<T> {
  value: T | null;
  isUncertain: boolean;
}

/** Chooses `preferredValue` when it was read. A source that was not read contradicts nothing. */
export function resolveSources<T>(preferredValue: T | null, otherValue: T | null): Resolution<T> {
  return {
    value: preferredValue ?? otherValue,
    isUncertain: preferredValue !== null && otherValue !== null && preferredValue !== otherValue,
  };
}
