import { useState } from 'react';

/** Wraps `action`, and reports whether it is running. */
export function useBusyAction<Arguments extends unknown[], Result>(
  action: (...args: Arguments) => Promise<Result>,
): [(...args: Arguments) => Promise<Result>, boolean] {
  const [isBusy, setIsBusy] = useState(false);

  function runAction(...args: Arguments): Promise<Result> {
    setIsBusy(true);
    return action(...args).finally(() => setIsBusy(false));
  }

  return [runAction, isBusy];
}
