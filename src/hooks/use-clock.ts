import moment from 'moment';
import { useEffect } from 'react';
import { useStoreDispatch } from '../redux/hooks';
import { clockRead } from '../redux/slices/clock-slice';
import { useIsForeground } from './use-is-foreground';

/** Re-reads the device's date on launch, on each return to the foreground and at midnight. */
export function useClock(): void {
  const dispatch = useStoreDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function readClock(): void {
      const now = Date.now();
      dispatch(clockRead(now));
      timer = setTimeout(readClock, moment(now).add(1, 'day').startOf('day').diff(now));
    }
    readClock();
    return () => clearTimeout(timer);
  }, [dispatch, isForeground]);
}
