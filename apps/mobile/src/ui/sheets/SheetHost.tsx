import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Sheet, type SheetOptions } from './Sheet';

export const ShowSheetContext = createContext<(options: SheetOptions) => void>(() => undefined);
/** Removes every open sheet at once, as if the user had dismissed it. */
export const CloseSheetsContext = createContext<() => void>(() => undefined);

/** Renders the open sheets above `children`, the latest on top. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<(SheetOptions & { id: number })[]>([]);
  const nextId = useRef(0);

  const showSheet = useCallback((options: SheetOptions) => {
    Keyboard.dismiss();
    const id = nextId.current++;
    const onClosed = () => {
      setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
      options.onClosed?.();
    };
    setSheets((openSheets) => [...openSheets, { ...options, id, onClosed }]);
  }, []);

  const closeSheets = useCallback(() => sheets.forEach((sheet) => sheet.onClosed?.()), [sheets]);

  return (
    <ShowSheetContext value={showSheet}>
      <View aria-hidden={sheets.length > 0} style={styles.content}>
        <CloseSheetsContext value={closeSheets}>{children}</CloseSheetsContext>
      </View>
      {sheets.map(({ id, ...options }) => (
        <Sheet key={id} {...options} />
      ))}
    </ShowSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
