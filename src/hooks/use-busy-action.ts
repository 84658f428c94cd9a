import { useRef, useState } from 'react';

/** Wraps `action`, and reports whether it is running. A call during a run shares its result. */
export function useBusyAction<Arguments extends unknown[], Result>(
  action: (...args: Arguments) => Promise<Result>,
): [(...args: Arguments) => Promise<Result>, boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const pendingResult = useRef<Promise<Result>>(null);

  function runAction(...args: Arguments): Promise<Result> {
    setIsBusy(true);
    pendingResult.current ??= action(...args).finally(() => {
      pendingResult.current = null;
      setIsBusy(false);
    });
    return pendingResult.current;
  }

  return [runAction, isBusy];
}
