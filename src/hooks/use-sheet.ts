import { createContext, type ReactNode, useContext } from 'react';

export type CloseSheet<Result> = (result?: Result) => void;

/** Resolves once the sheet is off the screen: with undefined when it was dismissed. */
export type ShowSheet = <Result = void>(
  renderContent: (close: CloseSheet<Result>) => ReactNode,
) => Promise<Result | undefined>;

export const SheetContext = createContext<ShowSheet | null>(null);

export function useSheet(): ShowSheet {
  const showSheet = useContext(SheetContext);
  if (!showSheet) {
    throw new Error('useSheet requires a SheetProvider ancestor.');
  }
  return showSheet;
}
