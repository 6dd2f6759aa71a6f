import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

interface Sheet {
  content: ReactNode;
  isClosing: boolean;
}

type SetSheet = (id: string, sheet: Sheet | null) => void;

const SetSheetContext = createContext<SetSheet | null>(null);
const IsSheetOpenContext = createContext(false);

/**
 * Draws sheets over its children, and hides those from the screen reader meanwhile.
 * Unlike Modal it stays in the screen's window, so gestures, snackbars and navigation work in a sheet.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetsById, setSheetsById] = useState<Record<string, Sheet | null>>({});
  const setSheet = useCallback<SetSheet>(
    (id, sheet) => setSheetsById(previous => ({ ...previous, [id]: sheet })),
    [],
  );
  const openSheets = Object.entries(sheetsById).filter(([, sheet]) => sheet !== null);
  const isSheetOpen = openSheets.length > 0;
  // On Android, gesture handlers receive touches through a view that has no background.
  const isTouchBlocked = openSheets.some(([, sheet]) => !sheet?.isClosing);

  return (
    <SetSheetContext.Provider value={setSheet}>
      <IsSheetOpenContext.Provider value={isSheetOpen}>
        <View
          className="flex-1"
          aria-hidden={isSheetOpen}
          pointerEvents={isTouchBlocked ? 'none' : 'auto'}
          collapsable={false}
        >
          {children}
        </View>
        {openSheets.map(([id, sheet]) => (
          <Fragment key={id}>{sheet?.content}</Fragment>
        ))}
      </IsSheetOpenContext.Provider>
    </SetSheetContext.Provider>
  );
}

/** Renders children in the nearest SheetHost, where they see only the contexts above that host. */
export function SheetPortal({ isClosing, children }: PropsWithChildren<{ isClosing: boolean }>) {
  const id = useId();
  const setSheet = useContext(SetSheetContext);
  if (!setSheet) {
    throw new Error('SheetPortal requires a SheetHost ancestor');
  }
  useLayoutEffect(
    () => setSheet(id, { content: children, isClosing }),
    [setSheet, id, children, isClosing],
  );
  useLayoutEffect(() => () => setSheet(id, null), [setSheet, id]);
  return null;
}

export function useIsSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}
