import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';

export type CloseSheet<Result> = (result?: Result) => void;

/** Resolves once the sheet is off the screen: with undefined when it was dismissed. */
type ShowSheet = <Result = void>(
  renderContent: (close: CloseSheet<Result>) => ReactNode,
) => Promise<Result | undefined>;

export const SheetContext = createContext<ShowSheet | null>(null);

/** An open sheet is dismissed when the caller unmounts, so its choices act on no other screen. */
export function useSheet(): ShowSheet {
  const showSheet = useContext(SheetContext);
  const dismissLastSheet = useRef<() => void>(null);

  useEffect(() => () => dismissLastSheet.current?.(), []);

  if (!showSheet) {
    throw new Error('useSheet requires a SheetProvider ancestor.');
  }
  return renderContent =>
    showSheet(close => {
      dismissLastSheet.current = close;
      return renderContent(close);
    });
}
