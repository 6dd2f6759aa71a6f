import { useState } from 'react';
import type { ReaderSheet } from './createReader';
import { useReader, useViewState } from './ReaderContext';

type SheetOf<Name extends ReaderSheet['name']> = ReaderSheet & { name: Name };

/** Returns BottomSheet's props for one sheet, and its latest request, which outlasts the closing. */
export function useSheet<Name extends ReaderSheet['name']>(name: Name) {
  const { closeSheet } = useReader();
  const isNamedSheet = (sheet: ReaderSheet | null): sheet is SheetOf<Name> => sheet?.name === name;
  const openRequest = useViewState(({ sheet }) => (isNamedSheet(sheet) ? sheet : null));
  const [lastRequest, setLastRequest] = useState(openRequest);
  if (openRequest && openRequest !== lastRequest) {
    setLastRequest(openRequest);
  }
  return { request: openRequest ?? lastRequest, isOpen: openRequest !== null, onClose: closeSheet };
}
