import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { type CloseSheet, SheetContext } from '../../hooks/use-sheet';
import { SheetOverlay } from './SheetOverlay';

interface SheetProviderProps {
  children: ReactNode;
}

/** Shows one sheet at a time above `children`. A sheet requested meanwhile waits in a queue. */
export function SheetProvider({ children }: SheetProviderProps): ReactElement {
  const [queue, setQueue] = useState<ReactElement[]>([]);
  const nextKey = useRef(0);

  const showSheet = useCallback(
    <Result,>(renderContent: (close: CloseSheet<Result>) => ReactNode) => {
      Keyboard.dismiss();
      return new Promise<Result | undefined>(resolve => {
        function handleClosed(result?: Result): void {
          setQueue(sheets => sheets.slice(1));
          resolve(result);
        }
        const key = nextKey.current++;
        const sheet = (
          <SheetOverlay key={key} renderContent={renderContent} onClosed={handleClosed} />
        );
        setQueue(sheets => [...sheets, sheet]);
      });
    },
    [],
  );

  return (
    <SheetContext value={showSheet}>
      <View aria-hidden={queue.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {queue[0]}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
